import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { NestIcon } from '@/assets/icon/post/NestIcon';
import { CardsIcon } from '@/assets/icon/tab/CardsIcon';
import { FoldedMapIcon } from '@/assets/icon/tab/FoldedMapIcon';
import { RingsIcon } from '@/assets/icon/tab/RingsIcon';
import { SlidersIcon } from '@/assets/icon/tab/SlidersIcon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { useIncomingCount } from '@/hooks/useBonds';
import { formatCount } from '@/lib/format';
import { colors, radius, scaledStyles } from '@/theme';

export const TABS = [
  { name: 'map', title: 'Map', icon: FoldedMapIcon },
  { name: 'nests', title: 'My Nests', icon: NestIcon },
  { name: 'feed', title: 'Feed', icon: CardsIcon },
  { name: 'bonds', title: 'Bonds', icon: RingsIcon },
  { name: 'settings', title: 'Settings', icon: SlidersIcon },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const incoming = useIncomingCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title, icon: Glyph }) => {
        const active = state.routes[state.index]?.name === name;
        const ink = active ? 'blue' : 'muted';
        const count = name === 'bonds' ? incoming : 0;

        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={active}
            aria-label={count ? `${title}, ${formatCount(count, 'request')}` : title}
            onPress={() => active || navigation.navigate(name)}
            style={styles.tab}
          >
            <Glyph color={colors[ink]} fill={active ? colors.sky : undefined} />
            <Text variant="tab" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {count > 0 && (
              <View style={styles.count}>
                <Text variant="tab" centered maxFontSizeMultiplier={1.2}>
                  {count > 99 ? '99+' : count}
                </Text>
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: size(58), alignItems: 'center', justifyContent: 'center', gap: 3 },
  count: {
    position: 'absolute',
    top: 4,
    left: '58%',
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
}));
