import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackProps } from '@app/navigation/routes';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import SearchField from '@components/SearchField';
import PlaceChoices from '../components/PlaceChoices';

const MealPlacePickerScreen = ({
  navigation,
}: StackProps<'MealPlacePicker'>) => {
  const { t } = useTranslation(['meals', 'browse']);
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  return (
    <Screen>
      <ScreenHeader title={t('picker.title')} onBack={navigation.goBack}>
        <SearchField
          label={t('browse:search.open')}
          placeholder={t('browse:search.placeholder')}
          value={typed}
          onChangeText={setTyped}
        />
      </ScreenHeader>
      <PlaceChoices key={text} text={text} />
    </Screen>
  );
};

export default MealPlacePickerScreen;
