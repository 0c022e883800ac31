import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { goBack } from '@/lib/navigation';
import { scaledStyles } from '@/theme';
import { PaywallFrame } from './PaywallFrame';
import { PremiumArt } from './PremiumArt';

interface Props {
  title: string;
  text: string;
  waiting?: boolean;
  children?: ReactNode;
}

/** The paywall once there is nothing left to buy. */
export function PaywallEnding({ title, text, waiting, children }: Props) {
  const styles = useStyles();
  return (
    <PaywallFrame footer={<Button label="Continue" onPress={goBack} />}>
      <View style={styles.ending}>
        <View role="status" aria-live="polite" style={styles.words}>
          <PremiumArt height={150} singing={!waiting} />
          <Text role="heading" variant="hero" centered>
            {title}
          </Text>
          <Text color="muted" centered>
            {text}
          </Text>
        </View>
        {children}
      </View>
    </PaywallFrame>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  ending: { flexGrow: 1, justifyContent: 'center', gap: size(24), paddingBottom: size(40) },
  words: { gap: size(10) },
}));
