import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CloseIcon } from '@/assets/icon/common/CloseIcon';
import { Glow } from '@/components/common/Glow';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { goBack } from '@/lib/navigation';
import { colors, scaledStyles, space } from '@/theme';

interface Props {
  action?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ action, footer, children }: Props) {
  const styles = useStyles();
  const header = (
    <View style={styles.header}>
      <IconButton icon={CloseIcon} label="Close" look="ringed" onPress={goBack} />
      {action}
    </View>
  );
  return (
    <View style={styles.frame}>
      <View style={styles.glow}>
        <Glow />
      </View>
      <Screen background="clear" header={header} footer={footer} contentStyle={styles.content}>
        {children}
      </Screen>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
  glow: { position: 'absolute', width: '100%', height: size(340) },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: size(space.card),
    paddingTop: size(14),
    paddingBottom: size(4),
  },
  content: { gap: size(18), paddingBottom: 0 },
}));
