import { LANGUAGES } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import CardSlice from '@components/CardSlice';
import {
  preferencesChanged,
  selectPreferences,
  selectPrimaryNameLang,
  type Preferences,
} from '@features/preferences';
import { useServices } from '@hooks/useServices';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import ChoiceRow from './ChoiceRow';

const MAPS_APPS = ['apple', 'google'] as const;

const PreferencesCard = () => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const firstName = useAppSelector(selectPrimaryNameLang);
  const hasMapsChoice = useServices().phone.system === 'ios';
  const change = (changes: Partial<Preferences>) =>
    dispatch(preferencesChanged(changes));

  return (
    <>
      <CardSlice first last={false}>
        <ChoiceRow
          label={t('names.title')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`names.${value}`),
          }))}
          value={firstName}
          onChange={primaryNameLang => change({ primaryNameLang })}
        />
      </CardSlice>
      <CardSlice first={false} last={!hasMapsChoice}>
        <ChoiceRow
          label={t('language.title')}
          options={[null, ...LANGUAGES].map(value => ({
            value,
            label: t(`language.${value ?? 'phone'}`),
          }))}
          value={preferences.language}
          onChange={language => change({ language })}
        />
      </CardSlice>
      {hasMapsChoice && (
        <CardSlice first={false} last>
          <ChoiceRow
            label={t('mapsApp.title')}
            options={MAPS_APPS.map(value => ({
              value,
              label: t(`mapsApp.${value}`),
            }))}
            value={preferences.mapsApp}
            onChange={mapsApp => change({ mapsApp })}
          />
        </CardSlice>
      )}
    </>
  );
};

export default PreferencesCard;
