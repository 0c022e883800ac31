import type { Subscription } from '@nestwick/contract';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Glow } from '@/components/common/Glow';
import { Text } from '@/components/common/Text';
import { formatDay } from '@/lib/format';
import type { Plan } from '@/lib/premium/plans';
import { standingOf } from '@/lib/premium/standing';
import { colors, radius, scaledStyles, space } from '@/theme';
import { UpdatePaymentButton } from './UpdatePaymentButton';

interface Props {
  subscription: Subscription;
  /** Empty while the store can't be asked. */
  plans: Plan[];
}

const withPrice = ({ name, price, per }: Plan) => `${name} plan · ${price} ${per}`;

export function StandingCard({ subscription, plans }: Props) {
  const styles = useStyles();
  const { state } = subscription;
  const { badge, tone, headline, detail } = standingOf(subscription);
  const plan = plans.find(({ productId }) => productId === subscription.productId);
  const next = plans.find(({ productId }) => productId === subscription.nextProductId);
  return (
    <View style={styles.card}>
      <View>
        {(state === 'trial' || state === 'active') && <Glow />}
        <View style={styles.top}>
          <Badge label={badge} tone={tone} />
          <View>
            <Text role="heading" aria-level={2} variant="heading">
              Nestwick Premium
            </Text>
            {/* An older subscriber may pay an older price, which only the store knows. */}
            {plan && <Text>{state === 'trial' ? withPrice(plan) : `${plan.name} plan`}</Text>}
          </View>
        </View>
      </View>
      <View style={styles.sections}>
        <View>
          <Text variant="bodyStrong">{headline}</Text>
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        </View>
        {next && (
          <View>
            <Text variant="bodyStrong">New plan from {formatDay(subscription.expiresAt)}</Text>
            <Text variant="secondary" color="muted">
              {withPrice(next)}
            </Text>
          </View>
        )}
        {subscription.paymentProblem && <UpdatePaymentButton subscription={subscription} />}
      </View>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  top: { alignItems: 'flex-start', gap: size(12), padding: size(space.card) },
  sections: {
    gap: size(12),
    marginHorizontal: size(space.card),
    paddingVertical: size(space.card),
    borderTopWidth: 1,
    borderTopColor: colors.canvas,
  },
}));
