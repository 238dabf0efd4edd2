import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackProps } from '@app/navigation/routes';
import CardSlice from '@components/CardSlice';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import SearchField from '@components/SearchField';
import StateMessage from '@components/StateMessage';
import { cityChosen } from '@features/cities';
import { usePagePadding } from '@hooks/usePagePadding';
import { useAppDispatch } from '@hooks/useStore';
import CityRow from '../components/CityRow';
import { useCityChoices } from '../hooks/useCityChoices';

const CityPickerScreen = ({ navigation }: StackProps<'CityPicker'>) => {
  const { t } = useTranslation('browse');
  const dispatch = useAppDispatch();
  const padding = usePagePadding();
  const [query, setQuery] = useState('');
  const cities = useCityChoices(query);

  const choose = (cityId: string) => {
    dispatch(cityChosen(cityId));
    navigation.popTo('Tabs', { screen: 'Map' });
  };

  return (
    <Screen>
      <ScreenHeader title={t('picker.title')} onBack={navigation.goBack}>
        <SearchField
          label={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      {cities.length === 0 ? (
        <StateMessage
          icon={SearchX}
          title={t('picker.notFound', { text: query })}
          body={t('picker.notFoundBody')}
        />
      ) : (
        <FlashList
          // A new query starts at the top.
          key={query}
          data={cities}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
          renderItem={({ item, index }) => (
            <CardSlice first={index === 0} last={index === cities.length - 1}>
              <CityRow city={item} onPress={() => choose(item.id)} />
            </CardSlice>
          )}
        />
      )}
    </Screen>
  );
};

export default CityPickerScreen;
