import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackIcon } from '@/assets/icon/common/BackIcon';
import { goBack } from '@/lib/navigation';
import { scaledStyles, space, TOUCH_TARGET } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Null on a tab's first screen, which has nowhere to go back to. */
  onBack?: (() => void) | null;
  action?: ReactNode;
}

export function Header({ title, onBack = goBack, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.end}>
        {onBack && <IconButton icon={BackIcon} label="Back" look="ringed" onPress={onBack} />}
      </View>
      <Text role="heading" variant="title" centered numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.end}>{action}</View>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  header: {
    minHeight: size(72),
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(8),
    paddingHorizontal: size(space.card),
  },
  end: { minWidth: TOUCH_TARGET },
  title: { flex: 1 },
}));
