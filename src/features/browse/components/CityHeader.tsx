import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@app/theme';
import HeaderSurface from '@components/HeaderSurface';
import Icon from '@components/Icon';
import IconButton from '@components/IconButton';
import SearchField from '@components/SearchField';
import Text from '@components/Text';
import TightSpace from '@components/TightSpace';
import Touchable from '@components/Touchable';
import { selectCurrentCity } from '@features/cities';
import { useNames } from '@features/preferences';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { searchChanged, selectSearch } from '../browseSlice';
import MatchCount from './MatchCount';

const CityHeader = () => {
  const { t } = useTranslation('browse');
  const { navigate } = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const names = useNames(useAppSelector(selectCurrentCity));
  const search = useAppSelector(selectSearch);
  const isSearching = search !== null;

  return (
    <HeaderSurface>
      <View style={styles.line}>
        <TightSpace style={styles.summary}>
          <Touchable
            aria-label={t('changeCity', { city: names.primary })}
            onPress={() => navigate('CityPicker')}
            style={styles.city}
          >
            <Text variant="title" color="onPrimary">
              {names.primary}
            </Text>
            <Text color="onPrimary">{names.secondary}</Text>
            <Icon glyph={ChevronDown} color="onPrimary" />
          </Touchable>
          <MatchCount />
        </TightSpace>
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'search.close' : 'search.open')}
          tone="translucent"
          onPress={() => dispatch(searchChanged(isSearching ? null : ''))}
        />
      </View>
      {isSearching && (
        <SearchField
          autoFocus={isFocused && search === ''}
          label={t('search.label', { city: names.primary })}
          placeholder={t('search.placeholder')}
          value={search}
          onChangeText={text => dispatch(searchChanged(text))}
        />
      )}
    </HeaderSurface>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, alignItems: 'flex-start' },
  city: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -spacing.xs,
  },
});

export default CityHeader;
