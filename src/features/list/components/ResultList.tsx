import type { CityIndex, MealQuery } from '@cheap-eats/domain';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import CardSlice from '@components/CardSlice';
import ListIntro from './ListIntro';
import ResultRow from './ResultRow';

interface ResultListProps {
  city: CityIndex;
  rows: Uint32Array;
  query: MealQuery;
}

// Every filter change redraws all mounted rows, so few are kept off screen.
const ONE_ROW_POINTS = 115;

// By default the list would chase a row that a new order has moved.
const stayInPlace = { disabled: true };

const ResultList = ({ city, rows, query }: ResultListProps) => {
  const list = useRef<FlashListRef<number>>(null);
  const data = useMemo(() => Array.from(rows), [rows]);
  const { filters, text } = query;

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToTop();
  }, [city.cityId, filters, text]);

  return (
    <FlashList
      ref={list}
      data={data}
      drawDistance={ONE_ROW_POINTS}
      maintainVisibleContentPosition={stayInPlace}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      ListHeaderComponent={ListIntro}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === data.length - 1}>
          <ResultRow city={city} row={item} asOf={filters.openAt} />
        </CardSlice>
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default memo(ResultList);
