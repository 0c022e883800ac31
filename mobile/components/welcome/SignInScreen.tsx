import { useMutation } from '@tanstack/react-query';
import { Logo } from '@/assets/brand/Logo';
import { Wordmark } from '@/assets/brand/Wordmark';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { LegalLinks } from '@/components/premium/LegalLinks';
import { signIn } from '@/lib/session/account';
import { messageOf } from '@/services/api/apiError';
import { services } from '@/services/services';
import { useSession } from '@/stores/session';
import { scaledStyles } from '@/theme';
import { SkyFade } from './SkyFade';

export function SignInScreen() {
  const styles = useStyles();
  const expired = useSession((session) => session.expired);
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  const { name, Button: PlatformButton } = services().signIn;

  function action() {
    if (isPending) return <Button label="Signing in" look="ink" busy onPress={mutate} />;
    if (error) return <Button label="Try again" look="ink" onPress={mutate} />;
    return <PlatformButton onPress={() => mutate()} />;
  }

  const footer = (
    <>
      {error && <Notice tone="danger" title="Couldn’t sign you in" text={messageOf(error)} />}
      {expired && !error && (
        <Notice text="Your session has ended. Sign in again, and anything waiting to upload will go on its way." />
      )}
      {action()}
      <LegalLinks />
    </>
  );

  return (
    <SkyFade>
      <Screen background="clear" contentStyle={styles.content} footer={footer}>
        <Logo size={128} />
        <Wordmark width={190} />
        <Text color="muted" centered>
          Your {name} account keeps your journal on all your devices, with no password to remember.
        </Text>
      </Screen>
    </SkyFade>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  content: { alignItems: 'center', justifyContent: 'center', gap: size(16) },
}));
