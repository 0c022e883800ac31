import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type Ref, useState } from 'react';
import { View } from 'react-native';
import { toastError } from '@/lib/toast';
import { scaledStyles, space } from '@/theme';
import { Button } from './Button';
import { NotLoaded } from './NotLoaded';
import { Spinner } from './Spinner';

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  query: UseInfiniteQueryResult;
  /** Completes "Couldn't load …". */
  subject: string;
  empty: ReactElement;
}

/** A list of cards with paging, pull to refresh, and its loading, empty and failed states. */
export function PagedList<Item>({ query, subject, empty, ...list }: Props<Item>) {
  const styles = useStyles();
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await query.refetch({ throwOnError: true }).catch(toastError);
    setPulled(false);
  }

  function footer() {
    if (!query.data) return <NotLoaded query={query} subject={subject} />;
    if (query.isFetchingNextPage) return <Spinner />;
    return query.hasNextPage ? (
      <Button label="Load more" look="quiet" small onPress={query.fetchNextPage} />
    ) : null;
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={query.data ? empty : null}
      ListFooterComponent={footer()}
      refreshing={pulled}
      onRefresh={refresh}
      drawDistance={250}
      // So that one row leaving and the next entering take one render, not two.
      scrollEventThrottle={50}
      onEndReachedThreshold={1.5}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      {...list}
    />
  );
}

// By default the list would scroll to keep a new first row out of sight.
const STAY_AT_TOP = { disabled: true };

const Gap = () => <View style={useStyles().gap} />;

const useStyles = scaledStyles(({ size }) => ({
  content: { paddingHorizontal: size(space.listInset), paddingBottom: size(space.gutter) },
  gap: { height: size(space.listGap) },
}));
