import { DEFAULT_FILTERS, findMeals } from '@cheap-eats/domain';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Loading from '@components/Loading';
import SectionTitle from '@components/SectionTitle';
import StateMessage from '@components/StateMessage';
import { useLoadFailure } from '@features/browse';
import { useCityData } from '@features/catalog';
import { selectCurrentCity } from '@features/cities';
import { selectNow } from '@features/device';
import { selectOrigin } from '@features/places';
import { useNames } from '@features/preferences';
import { usePagePadding } from '@hooks/usePagePadding';
import { useAppSelector } from '@hooks/useStore';
import PlaceChoice from './PlaceChoice';
import SavedChoices from './SavedChoices';

interface PlaceChoicesProps {
  text: string;
}

/** The whole city, whatever the filters: the place may be shut by now. */
const PlaceChoices = ({ text }: PlaceChoicesProps) => {
  const { t } = useTranslation(['meals', 'browse']);
  const padding = usePagePadding();
  const currentCity = useAppSelector(selectCurrentCity);
  const city = useNames(currentCity).primary;
  const origin = useAppSelector(selectOrigin).point;
  const now = useAppSelector(selectNow);
  const data = useCityData(currentCity.id);
  const failure = useLoadFailure(data);
  const places = data.status === 'ready' ? data.index : null;
  const rows = useMemo(() => {
    const query = { filters: DEFAULT_FILTERS, origin, now, text };
    return places ? Array.from(findMeals(places, query)) : [];
  }, [places, origin, now, text]);

  const notFound = {
    icon: SearchX,
    title: t('picker.notFound', { city }),
    body: t('picker.notFoundBody'),
  };
  return (
    <FlashList
      data={rows}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, styles.content]}
      ListHeaderComponent={
        <>
          {text === '' && <SavedChoices />}
          {rows.length > 0 && (
            <SectionTitle>{t('picker.inCity', { city })}</SectionTitle>
          )}
        </>
      }
      ListEmptyComponent={
        data.status === 'loading' ? (
          <Loading label={t('browse:loading')} />
        ) : (
          <StateMessage {...(failure ?? notFound)} />
        )
      }
      renderItem={({ item: row, index }) =>
        places && (
          <PlaceChoice
            restaurantId={places.idAt(row)}
            place={places.restaurantAt(row)}
            first={index === 0}
            last={index === rows.length - 1}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});

export default PlaceChoices;
