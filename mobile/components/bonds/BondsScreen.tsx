import { tidyLine } from '@nestwick/contract';
import { useState } from 'react';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { SearchPill } from '@/components/common/SearchPill';
import { UnlessSuspended } from '@/components/safety/UnlessSuspended';
import { scaledStyles, space } from '@/theme';
import { BondSections } from './BondSections';
import { WatcherResults } from './WatcherResults';

export function BondsScreen() {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const name = tidyLine(typed);
  const header = <Header title="Bonds" onBack={null} />;

  return (
    <UnlessSuspended header={header}>
      <Screen scrolls={false} header={header}>
        <SearchPill
          label="Search watchers by name"
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
        {name ? <WatcherResults name={name} /> : <BondSections />}
      </Screen>
    </UnlessSuspended>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  search: { marginHorizontal: size(space.card), marginBottom: size(8) },
}));
