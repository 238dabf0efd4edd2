import type { PlaceSummary } from '@cheap-eats/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import Text from '@components/Text';
import { useNames } from '@features/preferences';
import SampleTag from './SampleTag';

interface PlaceNameCardProps {
  place: Pick<PlaceSummary, 'nameEn' | 'nameJa' | 'sample'>;
}

/** Says which place a form is about. */
const PlaceNameCard = ({ place }: PlaceNameCardProps) => {
  const names = useNames(place);
  return (
    <Card accessible style={styles.card}>
      <View style={styles.names}>
        <Text variant="bodyStrong">{names.primary}</Text>
        {names.secondary !== undefined && <Text>{names.secondary}</Text>}
      </View>
      {place.sample && <SampleTag />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  names: { flexGrow: 1, flexBasis: '65%' },
});

export default PlaceNameCard;
