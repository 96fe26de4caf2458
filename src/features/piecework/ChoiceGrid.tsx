import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Choice, ChoiceTile, TILE_INSET } from './ChoiceTile';
import type { Selection } from './quickEntryState';
import type { CalendarDate } from '../../domain/dates';
import { Banner } from '../../ui/Banner';
import { NoMatchState } from '../../ui/states/NoMatchState';
import { GUTTER, SPACING } from '../../ui/theme';
import { useTextWidth } from '../../ui/useTextWidth';
import type { DatabaseQuery } from '../shared/useDatabaseQuery';

const MIN_COLUMN_WIDTH = 150;

export type GridProps = {
  date: CalendarDate;
  /** Null while the search is closed. */
  searchText: string | null;
  /** Scrolls with the tiles. */
  header: ReactNode;
  onClearSearch: () => void;
  onSelect: (changes: Partial<Selection>) => void;
};

type ChoiceGridProps = GridProps & {
  choices: readonly Choice[];
  /** The query that reads the totals. */
  query: DatabaseQuery<unknown>;
};

export function ChoiceGrid({
  query,
  choices,
  date,
  searchText,
  header,
  onClearSearch,
  onSelect,
}: ChoiceGridProps): ReactNode {
  const { t } = useLingui();
  const columnCount = Math.max(1, Math.floor(useTextWidth() / MIN_COLUMN_WIDTH));
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Choice>>(null);
  const isSearchResultRef = useRef(false);
  const isSearching = searchText !== null;

  function scrollToSearchResult(): void {
    const index = choices.findIndex(({ isSelected }) => isSelected);
    if (isSearchResultRef.current && !isSearching && index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }

  return (
    <View style={styles.grid}>
      <FlashList
        // Opening or closing the search remounts the list, which resets its scroll position.
        key={String(isSearching)}
        ref={listRef}
        data={choices}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item: choice }) => (
          <ChoiceTile
            choice={choice}
            date={date}
            onPress={() => {
              isSearchResultRef.current = isSearching;
              onSelect(choice.changes);
            }}
          />
        )}
        onLoad={scrollToSearchResult}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {query.isError && (
              <Banner
                tone="danger"
                icon={RotateCw}
                message={t`Could not refresh this screen`}
                onPress={query.retry}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          isSearching ? <NoMatchState query={searchText} onClear={onClearSearch} /> : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: GUTTER - TILE_INSET,
          paddingBottom: isSearching ? Math.max(keyboardHeight, insets.bottom) : 0,
        }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -GUTTER },
  header: { gap: SPACING.sm, padding: TILE_INSET },
});
