import { View } from 'react-native';
import { CautionIcon } from '@/assets/icon/common/CautionIcon';
import { TickIcon } from '@/assets/icon/common/TickIcon';
import { colors, radius, scaledStyles, shadows, space } from '@/theme';
import { Text } from './Text';

interface Props {
  text?: string;
  failed?: boolean;
}

export function ToastPill({ text, failed }: Props) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.pill}>
      {failed ? (
        <CautionIcon size={20} color={colors.amber} />
      ) : (
        <TickIcon size={20} color={colors.sky} />
      )}
      <Text variant="secondaryStrong" color="surface" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  pill: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(8),
    paddingHorizontal: size(space.card),
    paddingVertical: size(12),
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));
