import { useState } from 'react';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { formatDay } from '@/lib/format';
import { toastError } from '@/lib/toast';
import { canHappen, type EventType, type Phase, type PurchaseSummary } from '../../store/events';
import type { StoreClient } from './storeClient';

interface Props {
  client: StoreClient;
  initial: PurchaseSummary;
  onClose: () => void;
}

const PHASES: Record<Exclude<Phase, 'active'>, string> = {
  pending: 'A purchase needs approval',
  denied: 'The purchase was not approved',
  grace: 'Payment failed, in the grace period',
  hold: 'Payment failed, on hold',
  paused: 'Paused',
  expired: 'Expired',
  refunded: 'Refunded',
};

const ACTIONS: [EventType, string][] = [
  ['approve', 'Approve'],
  ['deny', 'Don’t approve'],
  ['renew', 'Renew now'],
  ['cancel', 'Cancel subscription'],
  ['resume', 'Turn renewal back on'],
  ['grace', 'Fail a payment'],
  ['recover', 'Fix the payment'],
  ['hold', 'Put on hold'],
  ['expire', 'Expire now'],
  ['refund', 'Refund'],
];

export function ManagementSheet({ client, initial, onClose }: Props) {
  const [purchase, setPurchase] = useState(initial);
  const { originalTransactionId, phase, autoRenew, expiresAt } = purchase;
  const alreadySo = autoRenew ? 'resume' : 'cancel';

  async function cause(type: EventType) {
    await client.cause(originalTransactionId, type);
    setPurchase((await client.purchaseOf({ originalTransactionId })) ?? purchase);
  }

  return (
    <Sheet title="Test store" onClose={onClose}>
      <Card>
        <Text role="status" variant="bodyStrong">
          {phase === 'active'
            ? `${autoRenew ? 'Renews' : 'Ends'} ${formatDay(expiresAt)}`
            : PHASES[phase]}
        </Text>
        <Text variant="secondary" color="muted">
          Each action sends Nestwick the notification that a real store would.
        </Text>
      </Card>
      {ACTIONS.filter(([type]) => canHappen(type, phase) && type !== alreadySo).map(
        ([type, title]) => (
          <Row
            key={type}
            title={title}
            color="blue"
            trailing={null}
            onPress={() => cause(type).catch(toastError)}
          />
        ),
      )}
    </Sheet>
  );
}
