import type { Subscription } from '@nestwick/contract';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { formatDay } from '@/lib/format';
import type { Plan } from '@/lib/premium/plans';
import { standingOf } from '@/lib/premium/standing';
import { colors, scaledStyles } from '@/theme';

interface Props {
  subscription: Subscription;
  /** Empty while the store can't be asked. */
  plans: Plan[];
}

const inWords = ({ name, price, per }: Plan) => `${name} · ${price} ${per}`;

export function StandingCard({ subscription, plans }: Props) {
  const styles = useStyles();
  const { badge, tone, headline, detail } = standingOf(subscription);
  const plan = plans.find(({ productId }) => productId === subscription.productId);
  const next = plans.find(({ productId }) => productId === subscription.nextProductId);
  return (
    <Card>
      <View style={styles.top}>
        <Badge label={badge} tone={tone} />
        <View>
          <Text role="heading" aria-level={2} variant="heading">
            Nestwick Premium
          </Text>
          {plan && <Text color="muted">{inWords(plan)}</Text>}
        </View>
      </View>
      <View style={styles.section}>
        <Text variant="bodyStrong">{headline}</Text>
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      </View>
      {next && (
        <View style={styles.section}>
          <Text variant="bodyStrong">New plan from {formatDay(subscription.expiresAt)}</Text>
          <Text variant="secondary" color="muted">
            {inWords(next)}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  top: { alignItems: 'flex-start', gap: size(8) },
  section: { gap: size(2), paddingTop: size(12), borderTopWidth: 1, borderTopColor: colors.canvas },
}));
