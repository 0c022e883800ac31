import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { useCheckout } from '@/hooks/useCheckout';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useStoreAccount } from '@/hooks/useStoreAccount';
import { announcePaywallClosed } from '@/lib/premium/ensurePremium';
import { standingOf } from '@/lib/premium/standing';
import { useMe } from '@/stores/session';
import { shadows } from '@/theme';
import { Benefits } from './Benefits';
import { PaywallEnding } from './PaywallEnding';
import { PaywallOffer } from './PaywallOffer';
import { UpdatePaymentButton } from './UpdatePaymentButton';
import { waitOf } from './wording';

export function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  const { isPremium } = useMe();
  const subscription = useEntitlement().data?.subscription;
  const standing = subscription && standingOf(subscription);
  const storeAccount = useStoreAccount();
  const checkout = useCheckout();
  useEffect(() => announcePaywallClosed, []);

  const wait = isPremium ? null : waitOf(storeAccount);
  const [hasWaited, setHasWaited] = useState(false);
  if (wait && !hasWaited) setHasWaited(true);
  if (wait) return <PaywallEnding {...wait} waiting />;

  if (!isPremium || checkout.busy) {
    return (
      <PaywallOffer
        reason={reason === 'video' || reason === 'limit' ? reason : 'settings'}
        checkout={checkout}
        storeServesAnother={storeAccount.delivery === 'ofAnother'}
      >
        {standing && subscription.paymentProblem && (
          <Notice tone="danger" title={standing.headline} text={standing.detail}>
            <UpdatePaymentButton subscription={subscription} />
          </Notice>
        )}
      </PaywallOffer>
    );
  }

  const isNew = checkout.outcome === 'purchased' || hasWaited;
  const title =
    checkout.outcome === 'restored'
      ? 'Premium is restored'
      : isNew
        ? 'Welcome to Premium'
        : 'You already have Premium';
  return (
    <PaywallEnding
      title={title}
      text={standing ? `${standing.headline}. ${standing.detail}` : 'It works on all your devices.'}
    >
      <Card style={{ boxShadow: shadows.card }}>
        <Benefits />
      </Card>
    </PaywallEnding>
  );
}
