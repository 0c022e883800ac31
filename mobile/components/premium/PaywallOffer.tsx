import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { useCheckout } from '@/hooks/useCheckout';
import { usePlans } from '@/hooks/usePlans';
import { goBack } from '@/lib/navigation';
import type { PaywallReason } from '@/lib/premium/ensurePremium';
import { colors, radius, scaledStyles } from '@/theme';
import { Benefits } from './Benefits';
import { LegalLinks } from './LegalLinks';
import { PaywallFrame } from './PaywallFrame';
import { PlanCard } from './PlanCard';
import { PremiumArt } from './PremiumArt';
import { HEADLINES, OBSTACLES, SETBACKS } from './wording';

interface Props {
  reason: PaywallReason;
  checkout: ReturnType<typeof useCheckout>;
  /** Buying would then change the other account's plan, and give this one nothing. */
  storeServesAnother: boolean;
  /** Advice to read before choosing a plan. */
  children?: ReactNode;
}

const ROOM_FOR_ART = 800;
const ROOM_FOR_BENEFITS = 660;

export function PaywallOffer({ reason, checkout, storeServesAnother, children }: Props) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const plans = usePlans();
  const [chosenId, choose] = useState<string>();
  const chosen = plans.data?.find(({ productId }) => productId === chosenId) ?? plans.data?.[0];

  const { busy, outcome } = checkout;
  const storeFailed = plans.isError || plans.data?.length === 0;
  const obstacle = busy ? null : (checkout.obstacle ?? (storeFailed ? 'storeUnreachable' : null));
  const lastWord = storeServesAnother ? 'ofAnother' : outcome;
  const setback = !obstacle && lastWord && SETBACKS[lastWord];
  // On a short screen the prices come first, so that they show without scrolling.
  const benefitsFirst = height >= ROOM_FOR_BENEFITS;

  const restoreButton = !checkout.obstacle && (
    <Button
      label="Restore"
      spokenLabel="Restore purchases"
      look="outline"
      small
      busy={busy === 'restoring'}
      onPress={checkout.restore}
      style={styles.restore}
    />
  );

  const footer = obstacle ? (
    <Button label="Not now" look="outline" onPress={goBack} />
  ) : (
    <>
      {setback && <Notice {...setback} />}
      <Text variant="secondaryStrong" centered aria-live="polite">
        {chosen?.charge ?? 'Asking the store for prices…'}
      </Text>
      <Button
        label={busy === 'buying' ? 'Purchasing…' : (chosen?.action ?? 'Subscribe')}
        busy={busy === 'buying'}
        disabled={!chosen || storeServesAnother || busy === 'restoring'}
        onPress={() => chosen && checkout.buy(chosen.productId)}
      />
    </>
  );

  return (
    <PaywallFrame action={restoreButton} footer={footer}>
      <View style={styles.hero}>
        {height >= ROOM_FOR_ART && !setback && !children && <PremiumArt height={104} singing />}
        <Text variant="secondaryStrong" centered>
          Nestwick Premium
        </Text>
        <Text role="heading" variant="hero" centered style={styles.headline}>
          {HEADLINES[reason]}
        </Text>
      </View>
      {children}
      {benefitsFirst && <Benefits />}
      {obstacle ? (
        <Notice {...OBSTACLES[obstacle]}>
          {obstacle === 'storeUnreachable' && (
            <Button label="Try again" small busy={plans.isFetching} onPress={plans.refetch} />
          )}
        </Notice>
      ) : plans.data ? (
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {plans.data.map((plan) => (
            <PlanCard
              key={plan.productId}
              plan={plan}
              chosen={plan === chosen}
              disabled={!!busy}
              onChoose={() => choose(plan.productId)}
            />
          ))}
        </View>
      ) : (
        <View role="progressbar" aria-label="Loading plans" style={styles.plans}>
          <View style={styles.blankPlan} />
          <View style={styles.blankPlan} />
        </View>
      )}
      <View>
        {!obstacle && (
          <Text variant="caption" color="muted" centered>
            Renews automatically unless you cancel in the store at least 24 hours before the trial
            or period ends.
          </Text>
        )}
        <LegalLinks />
      </View>
      {!benefitsFirst && <Benefits />}
    </PaywallFrame>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  restore: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.round,
    paddingHorizontal: size(16),
  },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: size(4) },
  headline: { maxWidth: size(260) },
  plans: { gap: size(10) },
  blankPlan: { height: size(74), borderRadius: radius.card, backgroundColor: colors.canvas },
}));
