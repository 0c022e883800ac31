import { useRef, useState } from 'react';
import { buy, restore, type Outcome } from '@/lib/premium/purchase';
import type { Billing } from '@/services/billing';
import { services } from '@/services/services';
import { useOffline } from '@/stores/connection';
import { useMe } from '@/stores/session';

type Errand = 'buying' | 'restoring';

/** Why money should not be taken now. */
function useObstacle() {
  const { status } = useMe();
  const offline = useOffline();
  if (!services().billing) return 'unavailable';
  if (status === 'suspended') return 'suspended';
  return offline ? 'offline' : null;
}

/** Buying and restoring, one at a time, with what came of the last. */
export function useCheckout() {
  const [state, setState] = useState<{ busy?: Errand; outcome?: Outcome }>({});
  // A second tap can come before the render that disables the button.
  const underWay = useRef(false);

  async function run(busy: Errand, errand: (billing: Billing) => Promise<Outcome>) {
    const { billing } = services();
    if (!billing || underWay.current) return;
    underWay.current = true;
    setState({ busy });
    setState({ outcome: await errand(billing) });
    underWay.current = false;
  }

  return {
    ...state,
    obstacle: useObstacle(),
    buy: (productId: string) => run('buying', (billing) => buy(billing, productId)),
    restore: () => run('restoring', restore),
  } as const;
}
