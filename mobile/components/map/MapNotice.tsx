import { View } from 'react-native';
import { CautionIcon } from '@/assets/icon/common/CautionIcon';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { TONES } from '@/components/common/tones';
import { colors, radius, scaledStyles, TOUCH_TARGET } from '@/theme';

interface Props {
  text: string;
  tone: 'info' | 'danger';
  action?: { label: string; onPress: () => void };
}

/** A notice on one line, since all room taken here is taken from the map. */
export function MapNotice({ text, tone, action }: Props) {
  const styles = useStyles();
  const { tint, ink } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <CautionIcon size={18} color={colors[ink]} />
      <Text variant="secondaryStrong" style={action && styles.beforeAction}>
        {text}
      </Text>
      {action && <Button {...action} look="quiet" small />}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(8),
    paddingLeft: size(12),
    borderRadius: radius.small,
  },
  beforeAction: { flex: 1 },
}));
