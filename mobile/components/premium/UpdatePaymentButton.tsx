import type { Subscription } from '@nestwick/contract';
import { Button } from '@/components/common/Button';
import { manageInStore } from '@/lib/premium/manageInStore';

interface Props {
  subscription: Subscription;
}

export function UpdatePaymentButton({ subscription }: Props) {
  return <Button label="Update payment method" small onPress={() => manageInStore(subscription)} />;
}
