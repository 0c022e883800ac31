import { View } from 'react-native';
import { Logo } from '@/assets/brand/Logo';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { formatDay } from '@/lib/format';
import type { Plan } from '@/lib/premium/plans';
import { scaledStyles, space } from '@/theme';

export type Choice = 'confirm' | 'askForApproval' | 'declined' | 'cancelled';

interface Props {
  plan: Plan;
  /** For a change of plan that waits for the current period to end. */
  startsAt: string | undefined;
  onChoose: (choice: Choice) => void;
}

export function PurchaseSheet({ plan, startsAt, onChoose }: Props) {
  const styles = useStyles();
  return (
    <Sheet title="Test store" onClose={() => onChoose('cancelled')}>
      <Card>
        <View style={styles.product}>
          <Logo size={52} />
          <View>
            <Text variant="bodyStrong">Nestwick Premium</Text>
            <Text variant="secondary" color="muted">
              {plan.name} subscription
            </Text>
          </View>
        </View>
        <Text>
          {startsAt ? `${plan.price} ${plan.per}, from ${formatDay(startsAt)}.` : plan.charge}
        </Text>
        <Notice tone="waiting" text="This is a test purchase. Nobody is charged." />
      </Card>
      <Button label="Confirm purchase" look="ink" onPress={() => onChoose('confirm')} />
      <View style={styles.others}>
        <Button
          label="Ask for approval"
          look="outline"
          small
          onPress={() => onChoose('askForApproval')}
          style={styles.other}
        />
        <Button
          label="Decline payment"
          look="danger"
          small
          onPress={() => onChoose('declined')}
          style={styles.other}
        />
      </View>
      <Button label="Cancel" look="quiet" small onPress={() => onChoose('cancelled')} />
    </Sheet>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  product: { flexDirection: 'row', alignItems: 'center', gap: size(12) },
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: size(space.listGap) },
  other: { flexGrow: 1 },
}));
