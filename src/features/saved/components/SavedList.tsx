import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import { useCityIndexes } from '@features/catalog';
import { selectCurrentCityId } from '@features/cities';
import { selectOrigin } from '@features/places';
import { selectSaves, useRefreshControl } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import { listSavedItems, type SavedItem } from '../savedItems';
import CityTitle from './CityTitle';
import SavedRow from './SavedRow';
import SignInHint from './SignInHint';

const keyOf = (item: SavedItem) => item.key;
const kindOf = (item: SavedItem) => item.kind;

const SavedList = () => {
  const saves = useAppSelector(selectSaves);
  const origin = useAppSelector(selectOrigin).point;
  const currentCityId = useAppSelector(selectCurrentCityId);
  const refreshControl = useRefreshControl();

  const items = useMemo(
    () => listSavedItems(saves.values(), origin, currentCityId),
    [saves, origin, currentCityId],
  );
  const cities = useCityIndexes(
    items.filter(item => item.kind === 'city').map(item => item.cityId),
  );

  const renderItem = ({ item }: { item: SavedItem }) =>
    item.kind === 'city' ? (
      <CityTitle cityId={item.cityId} count={item.count} />
    ) : (
      <SavedRow
        save={item.save}
        city={cities.get(item.save.cityId)}
        first={item.first}
        last={item.last}
      />
    );

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      refreshControl={refreshControl}
      // Otherwise a city that arrives at the top stays hidden above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListFooterComponent={SignInHint}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});

export default SavedList;
