import { createContext, use } from 'react';
import { View } from 'react-native';
import { ChevronIcon } from '@/assets/icon/common/ChevronIcon';
import { PinIcon } from '@/assets/icon/post/PinIcon';
import { GrabBar } from '@/components/common/GrabBar';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { colors, scaledStyles, space } from '@/theme';

interface Heading {
  title: string;
  summary: string;
  isOpen: boolean;
  onPress: () => void;
}

export const SHEET_PEEK = 60;

/** The sheet mounts its handle itself, and passes it none of our props. */
export const SheetHeading = createContext<Heading | null>(null);

export function SheetHeader() {
  const styles = useStyles();
  const heading = use(SheetHeading);
  if (!heading) return null;
  const { title, summary, isOpen, onPress } = heading;
  return (
    <Tappable
      aria-label={['List of posts', title, summary].filter(Boolean).join(', ')}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.header}
    >
      <GrabBar />
      <View style={styles.line}>
        <PinIcon size={20} color={colors.amberInk} fill={colors.amber} />
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
          {summary}
        </Text>
        <View style={isOpen ? styles.down : styles.up}>
          <ChevronIcon size={18} color={colors.muted} />
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  header: { height: SHEET_PEEK },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(6),
    paddingHorizontal: size(space.gutter - 4),
  },
  title: { flex: 1 },
  up: { transform: [{ rotate: '-90deg' }] },
  down: { transform: [{ rotate: '90deg' }] },
}));
