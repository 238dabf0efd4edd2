import type { City } from '@cheap-eats/domain';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import SectionTitle from '@components/SectionTitle';
import StateMessage from '@components/StateMessage';
import Text from '@components/Text';
import { usePagePadding } from '@hooks/usePagePadding';
import { useAppSelector } from '@hooks/useStore';
import { formatSize } from '../formatSize';
import { usePackListItems } from '../hooks/usePackListItems';
import type { PackListItem } from '../packListItems';
import { selectBytesUsed } from '../selectors';
import DeleteCityDialog from './DeleteCityDialog';
import OfflineIntro from './OfflineIntro';
import PackRow from './PackRow';

interface PackListProps {
  query: string;
}

const PackList = ({ query }: PackListProps) => {
  const { t } = useTranslation('packs');
  const pagePadding = usePagePadding();
  // A section brings its own space above.
  const padding = query ? pagePadding : { ...pagePadding, paddingTop: 0 };
  const items = usePackListItems(query);
  const cachedBytes = useAppSelector(state => selectBytesUsed(state, 'cache'));
  const [cityToDelete, setCityToDelete] = useState<City | null>(null);

  if (items.length === 0) {
    return (
      <StateMessage
        icon={SearchX}
        title={t('noMatch.title')}
        body={t('noMatch.body')}
      />
    );
  }

  const renderItem = ({ item }: { item: PackListItem }) => {
    switch (item.kind) {
      case 'intro':
        return <OfflineIntro />;
      case 'title':
        return <SectionTitle>{item.title}</SectionTitle>;
      case 'city':
        return (
          <PackRow
            city={item.city}
            first={item.first}
            last={item.last}
            onDelete={setCityToDelete}
          />
        );
    }
  };

  const cacheNote = (
    <Text variant="caption" color="quietText" style={styles.cacheNote}>
      {t('cacheNote', { size: formatSize(cachedBytes) })}
    </Text>
  );

  return (
    <>
      <FlashList
        // Each search starts from the top.
        key={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={cachedBytes > 0 && !query ? cacheNote : null}
        contentContainerStyle={padding}
      />
      {cityToDelete && (
        <DeleteCityDialog
          city={cityToDelete}
          onClose={() => setCityToDelete(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  cacheNote: { paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
});

export default PackList;
