import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabProps } from '@app/navigation/routes';
import Screen from '@components/Screen';
import StateMessage from '@components/StateMessage';
import { CityHeader } from '@features/browse';
import { useServices } from '@hooks/useServices';
import { useAppDispatch } from '@hooks/useStore';
import MapArea from '../components/MapArea';
import { guideToPlace } from '../mapActions';

const MapScreen = ({ navigation, route }: TabProps<'Map'>) => {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const { MapView } = useServices().views;
  const placeToShow = route.params?.showPlace;

  useEffect(() => {
    if (placeToShow) {
      dispatch(guideToPlace(placeToShow));
    }
  }, [dispatch, placeToShow]);

  return (
    <Screen>
      <View style={styles.header}>
        <CityHeader />
      </View>
      {MapView ? (
        <MapArea MapView={MapView} />
      ) : (
        <StateMessage
          icon={MapPinOff}
          title={t('noMap.title')}
          body={t('noMap.body')}
          action={{
            label: t('noMap.openList'),
            onPress: () => navigation.navigate('List'),
          }}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { zIndex: 1 },
});

export default MapScreen;
