import type { Subscription } from '@nestwick/contract';
import { ActivityIndicator } from 'react-native';
import { ReloadIcon } from '@/assets/icon/common/ReloadIcon';
import { BankCardIcon } from '@/assets/icon/premium/BankCardIcon';
import { SwapIcon } from '@/assets/icon/premium/SwapIcon';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { NotLoaded } from '@/components/common/NotLoaded';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useCheckout } from '@/hooks/useCheckout';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlans } from '@/hooks/usePlans';
import { useStoreAccount } from '@/hooks/useStoreAccount';
import { ensurePremium } from '@/lib/premium/ensurePremium';
import { manageInStore } from '@/lib/premium/manageInStore';
import { STORE_NAMES } from '@/lib/premium/standing';
import type { StoreAccount } from '@/lib/premium/storeAccount';
import { useMe } from '@/stores/session';
import { colors, scaledStyles, space } from '@/theme';
import { Benefits } from './Benefits';
import { FreePlanCard } from './FreePlanCard';
import { LegalLinks } from './LegalLinks';
import { StandingCard } from './StandingCard';
import { OBSTACLES, SUBSCRIBER_NEWS, waitOf } from './wording';

/** From any other store account, choosing a plan would start a second subscription. */
const canChangePlan = (subscription: Subscription, { receipt, delivery }: StoreAccount) =>
  delivery === 'premium' && receipt?.store === subscription.store && !subscription.paymentProblem;

export function SubscriptionScreen() {
  const styles = useStyles();
  const { postCount } = useMe();
  const entitlement = useEntitlement();
  const plans = usePlans().data ?? [];
  const storeAccount = useStoreAccount();
  const { busy, outcome, obstacle, buy, restore } = useCheckout();

  const header = <Header title="Subscription" />;
  if (!entitlement.data) {
    return (
      <Screen header={header}>
        <NotLoaded query={entitlement} subject="your subscription" />
      </Screen>
    );
  }

  const { isPremium, subscription } = entitlement.data;
  const wait = isPremium ? null : waitOf(storeAccount);
  const news = wait ?? (outcome && SUBSCRIBER_NEWS[outcome]);
  const otherPlans =
    isPremium && subscription && !obstacle && canChangePlan(subscription, storeAccount)
      ? plans.filter(
          ({ productId }) => productId !== (subscription.nextProductId ?? subscription.productId),
        )
      : [];
  const spinner = <ActivityIndicator aria-label="Working" color={colors.blue} />;

  return (
    <Screen header={header} contentStyle={styles.content}>
      {subscription && <StandingCard subscription={subscription} plans={plans} />}
      {!subscription && !isPremium && <FreePlanCard postCount={postCount} />}
      {!isPremium && !wait && !subscription?.autoRenew && (
        <Card>
          <Text role="heading" aria-level={2} variant="title">
            With Premium
          </Text>
          <Benefits />
          <Button
            label={subscription ? 'Subscribe again' : 'See plans'}
            onPress={() => ensurePremium('settings')}
          />
        </Card>
      )}
      {news && <Notice {...news} />}
      {otherPlans.map(({ productId, name, price, per, savingPercent }) => (
        <Row
          key={productId}
          icon={SwapIcon}
          title={`${productId === subscription?.productId ? 'Stay on' : 'Switch to'} ${name.toLowerCase()}`}
          detail={`${price} ${per}${savingPercent ? ` · Save ${savingPercent}%` : ''}`}
          trailing={busy === 'buying' ? spinner : undefined}
          onPress={() => buy(productId)}
        />
      ))}
      {subscription && (
        <Row
          role="link"
          icon={BankCardIcon}
          title={`Manage in ${STORE_NAMES[subscription.store]}`}
          detail={subscription.autoRenew ? 'Cancel, or change how you pay' : 'Turn renewal back on'}
          onPress={() => manageInStore(subscription)}
        />
      )}
      {!obstacle && (
        <Row
          icon={ReloadIcon}
          title="Restore purchases"
          detail="For a new phone or a new account"
          trailing={busy === 'restoring' ? spinner : null}
          onPress={restore}
        />
      )}
      {obstacle === 'unavailable' && <Notice {...OBSTACLES.unavailable} />}
      <LegalLinks />
    </Screen>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  content: { gap: size(space.listGap), paddingHorizontal: size(space.card) },
}));
