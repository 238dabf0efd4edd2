import { SORTS } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import SegmentedControl from '@components/SegmentedControl';
import { BrowseNotices } from '@features/browse';
import { filtersChanged, selectFilters } from '@features/filters';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';

const ListIntro = () => {
  const { t } = useTranslation('list');
  const dispatch = useAppDispatch();
  const currentSort = useAppSelector(state => selectFilters(state).sort);
  return (
    <View style={styles.intro}>
      <SegmentedControl
        label={t('sort')}
        options={SORTS.map(sort => ({ value: sort, label: t(sort) }))}
        value={currentSort}
        onChange={sort => dispatch(filtersChanged({ sort }))}
      />
      <BrowseNotices />
    </View>
  );
};

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingBottom: spacing.sm },
});

export default ListIntro;
