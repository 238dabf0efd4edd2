import type { City } from '@cheap-eats/domain';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@app/theme';
import CardSlice from '@components/CardSlice';
import PillButton from '@components/PillButton';
import Text from '@components/Text';
import TextButton from '@components/TextButton';
import { useNames } from '@features/preferences';
import { useOfflinePack } from '../hooks/useOfflinePack';
import { usePackActions } from '../hooks/usePackActions';
import PackStatus from './PackStatus';
import TransferProgress from './TransferProgress';

interface PackRowProps {
  city: City;
  first: boolean;
  last: boolean;
  onDelete: (city: City) => void;
}

const PackRow = ({ city, first, last, onDelete }: PackRowProps) => {
  const names = useNames(city);
  const pack = useOfflinePack(city);
  const [main, other] = usePackActions(city, pack, () => onDelete(city));
  const needsAction = pack.state === 'outdated' || pack.state === 'failed';
  return (
    <CardSlice first={first} last={last} style={styles.row}>
      <View style={styles.facts}>
        <View style={styles.names}>
          <Text variant="bodyStrong">{names.primary}</Text>
          <Text color="quietText">{names.secondary}</Text>
        </View>
        {pack.state === 'downloading' ? (
          <TransferProgress cityName={names.primary} transfer={pack.transfer} />
        ) : (
          <PackStatus city={city} pack={pack} />
        )}
      </View>
      <View>
        {main && (
          <PillButton
            small
            tone={needsAction ? 'primary' : 'outline'}
            {...main}
          />
        )}
        {other && <TextButton style={styles.other} {...other} />}
      </View>
    </CardSlice>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  facts: {
    flexGrow: 1,
    flexBasis: '50%',
    justifyContent: 'center',
    gap: spacing.hair,
    minHeight: TOUCH_TARGET,
  },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm - spacing.hair,
  },
  other: { marginBottom: -spacing.sm },
});

export default PackRow;
