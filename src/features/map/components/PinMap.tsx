import type { CityIndex, LatLng, Pin } from '@cheap-eats/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTheme } from '@app/theme';
import { useCityTiles } from '@features/packs';
import { originChosen } from '@features/places';
import { selectPrimaryNameLang } from '@features/preferences';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import type { MapViewProps } from '@services/mapView';
import type { Frame } from '../framing';
import { useCamera } from '../hooks/useCamera';
import type { Preview } from '../hooks/usePreview';
import { useShapes } from '../hooks/useShapes';
import { openPin } from '../mapActions';
import { selectionChanged } from '../mapSlice';
import { nearestOf } from '../matches';
import { describeMap } from '../style/describeMap';

interface PinMapProps {
  MapView: ComponentType<MapViewProps>;
  index: CityIndex | undefined;
  pins: Pin[];
  preview: Preview | null;
  frame: Frame;
}

const PinMap = ({ MapView, index, pins, preview, frame }: PinMapProps) => {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const language = useAppSelector(selectPrimaryNameLang);
  const mapStyle = useMemo(
    () => describeMap(theme, language),
    [theme, language],
  );
  const tiles = useCityTiles();
  const shapes = useShapes(index, pins, preview);
  const { target, onCameraIdle } = useCamera();
  const focused = useIsFocused();

  function press(at: LatLng, placeIds: string[]) {
    Keyboard.dismiss();
    if (!index || placeIds.length === 0) {
      dispatch(selectionChanged(null));
      return;
    }
    const pressedRows = placeIds.flatMap(id => index.rowOf(id) ?? []);
    const pressed = nearestOf(index, pressedRows, at);
    const pin = pins.find(({ row }) => row === pressed?.row);
    if (pin && index.idAt(pin.row) !== preview?.lead.id) {
      dispatch(openPin(index, pin, frame));
    }
  }

  return (
    <MapView
      accessibilityLabel={t('label')}
      mapStyle={mapStyle}
      tiles={tiles}
      shapes={shapes}
      target={target}
      focused={focused}
      bottomInset={frame.bottom}
      onPress={press}
      onLongPress={at => dispatch(originChosen(at))}
      onCameraIdle={onCameraIdle}
    />
  );
};

export default PinMap;
