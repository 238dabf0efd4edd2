import type { FilterState, Restaurant } from '@cheap-eats/domain';
import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import { PlaceRow } from '@features/places';
import { SaveButton } from '@features/saved';
import { useAppDispatch } from '@hooks/useStore';
import { useBackButton } from '../hooks/useBackButton';
import { useFloatingSurface } from '../hooks/useFloatingSurface';
import type { Preview } from '../hooks/usePreview';
import { selectionChanged } from '../mapSlice';
import PreviewHeader from './PreviewHeader';

interface PreviewCardProps {
  preview: Preview;
  asOf: FilterState['openAt'];
  maxHeight: number;
  onHeight: (height: number) => void;
}

const PreviewCard = ({
  preview,
  asOf,
  maxHeight,
  onHeight,
}: PreviewCardProps) => {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const surface = useFloatingSurface();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const close = useCallback(() => dispatch(selectionChanged(null)), [dispatch]);
  useBackButton(close);

  // With a mouse, the end of a swipe also counts as a press.
  const isSwipedAway = useRef(false);
  function open({ cityId, id }: Restaurant) {
    if (!isSwipedAway.current) {
      navigation.navigate('Restaurant', { cityId, restaurantId: id });
    }
  }

  const renderItem = ({ item, index }: { item: Restaurant; index: number }) => (
    <View style={index > 0 && [styles.divided, { borderColor: colors.line }]}>
      <PlaceRow
        showDish
        place={item}
        asOf={asOf}
        accessory={
          <SaveButton
            restaurant={item}
            datasetVersion={preview.datasetVersion}
          />
        }
        onPress={() => open(item)}
      />
    </View>
  );

  return (
    <BottomSheet
      detached
      enablePanDownToClose
      enableOverDrag={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      bottomInset={spacing.md}
      maxDynamicContentSize={maxHeight}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.card, surface]}
      onAnimate={(_, toIndex) => (isSwipedAway.current = toIndex < 0)}
      onClose={close}
    >
      <BottomSheetFlatList
        role="region"
        aria-label={t('preview.label')}
        data={preview.places}
        renderItem={renderItem}
        ListHeaderComponent={
          <PreviewHeader preview={preview} onClose={close} />
        }
        ListHeaderComponentStyle={styles.header}
        onAccessibilityEscape={close}
        onContentSizeChange={(_: number, height: number) =>
          onHeight(Math.min(height, maxHeight))
        }
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  header: { zIndex: 1 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});

export default PreviewCard;
