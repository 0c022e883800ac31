import type { Bond, BondLists } from '@nestwick/contract';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { NotLoaded } from '@/components/common/NotLoaded';
import { Text } from '@/components/common/Text';
import { WatcherRow } from '@/components/watcher/WatcherRow';
import { useBonds } from '@/hooks/useBonds';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { socialKeys } from '@/lib/social/cache';
import { scaledStyles, space } from '@/theme';
import { BondButtons } from './BondButtons';

const SECTIONS = [
  { list: 'incoming', title: 'Incoming', whenEmpty: 'No requests are waiting for you.' },
  { list: 'outgoing', title: 'Outgoing', whenEmpty: 'You aren’t waiting for an answer.' },
  {
    list: 'bonded',
    title: 'Bonded',
    whenEmpty: 'No bonds yet. Search for a watcher you trust, and send a request.',
  },
] as const;

type Line =
  | { type: 'heading'; key: string; title: string; count: number }
  | { type: 'empty'; key: string; text: string }
  | { type: 'bond'; key: string; list: keyof BondLists; bond: Bond };

const linesOf = (lists: BondLists) =>
  SECTIONS.flatMap(({ list, title, whenEmpty }): Line[] => {
    const bonds = lists[list].map((bond): Line => ({ type: 'bond', key: bond.id, list, bond }));
    const empty: Line = { type: 'empty', key: `no ${list}`, text: whenEmpty };
    return [
      { type: 'heading', key: list, title, count: bonds.length },
      ...(bonds.length ? bonds : [empty]),
    ];
  });

export function BondSections() {
  const styles = useStyles();
  const bonds = useBonds();
  useRefetchOnFocus(socialKeys.bonds);
  if (!bonds.data) return <NotLoaded query={bonds} subject="your bonds" />;

  function draw(line: Line) {
    switch (line.type) {
      case 'heading':
        return (
          <Text role="heading" variant="title" style={styles.heading}>
            {line.title}{' '}
            <Text variant="title" color="blue">
              {line.count}
            </Text>
          </Text>
        );
      case 'empty':
        return (
          <Card>
            <Text variant="secondary" color="muted">
              {line.text}
            </Text>
          </Card>
        );
      case 'bond':
        return (
          <WatcherRow profile={line.bond.profile}>
            <BondButtons list={line.list} bondId={line.bond.id} other={line.bond.profile} />
          </WatcherRow>
        );
    }
  }

  return (
    <FlashList
      data={linesOf(bonds.data)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View style={styles.line}>{draw(item)}</View>}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = scaledStyles(({ size }) => ({
  list: { paddingHorizontal: size(space.listInset), paddingBottom: size(space.card) },
  line: { paddingBottom: size(space.listGap) },
  heading: { paddingHorizontal: size(space.card), paddingTop: size(12) },
}));
