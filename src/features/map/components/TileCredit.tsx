import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import Text from '@components/Text';
import { useCityTiles } from '@features/packs';
import { mapColors } from '../style/mapColors';

const TileCredit = () => {
  const backgroundColor = mapColors[useTheme().scheme].veil;
  const tiles = useCityTiles();
  return (
    tiles && (
      <Text
        variant="caption"
        color="quietText"
        maxFontSizeMultiplier={1.2}
        style={[styles.credit, { backgroundColor }]}
      >
        {tiles.credit}
      </Text>
    )
  );
};

const styles = StyleSheet.create({
  credit: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xs + spacing.hair,
    borderRadius: radius.field / 2,
    fontSize: 9,
    lineHeight: 12,
    pointerEvents: 'none',
  },
});

export default TileCredit;
