import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Tag from '@components/Tag';
import Text from '@components/Text';
import Touchable, { type TouchableProps } from '@components/Touchable';
import { usePlaceLines, type PlaceLineOptions } from '../hooks/usePlaceLines';
import CategoryIcon from './CategoryIcon';
import Price from './Price';
import SampleTag from './SampleTag';

interface PlaceRowProps
  extends PlaceLineOptions, Omit<TouchableProps, 'children' | 'style'> {
  /** A control of its own in the row's lower corner, such as the heart. */
  accessory?: ReactNode;
}

const PlaceRow = ({
  place,
  showDish,
  status,
  asOf,
  accessory,
  ...rest
}: PlaceRowProps) => {
  const lines = usePlaceLines({ place, showDish, status, asOf });
  return (
    <View>
      <Touchable aria-label={lines.sentence} style={styles.row} {...rest}>
        <CategoryIcon category={place.category} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="bodyStrong" style={styles.lead}>
              {lines.names.primary}
            </Text>
            <Price yen={place.priceYen} />
          </View>
          <View style={styles.line}>
            <Text style={styles.lead}>{lines.names.secondary}</Text>
            {place.sample && <SampleTag />}
          </View>
          {lines.dish !== '' && <Text variant="caption">{lines.dish}</Text>}
          <View style={[styles.details, !!accessory && styles.besideAccessory]}>
            {!!lines.condition && (
              <Tag tone="warning" label={lines.condition} />
            )}
            <Text variant="caption" color="quietText">
              {lines.facts}
            </Text>
            {!!lines.state && (
              <Text variant="captionStrong" color={lines.stateColor}>
                {lines.state}
              </Text>
            )}
            {lines.cautions.map(caution => (
              <Text key={caution} variant="caption" color="warning">
                {caution}
              </Text>
            ))}
          </View>
        </View>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md + spacing.hair,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // With large text the price or tag no longer fits beside this, and wraps under it.
  lead: { flexGrow: 1, flexBasis: '55%' },
  details: { gap: spacing.hair, marginTop: spacing.hair },
  besideAccessory: {
    minHeight: spacing.xxl + spacing.sm,
    marginRight: spacing.xxl,
  },
  accessory: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});

export default PlaceRow;
