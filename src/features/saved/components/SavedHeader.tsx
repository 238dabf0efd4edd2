import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import ScreenHeader from '@components/ScreenHeader';
import Text from '@components/Text';
import { selectCurrentCity } from '@features/cities';
import { selectOrigin } from '@features/places';
import { useNames } from '@features/preferences';
import { RefreshButton } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';

interface SavedHeaderProps {
  count: number;
}

const SavedHeader = ({ count }: SavedHeaderProps) => {
  const { t } = useTranslation('saved');
  const city = useNames(useAppSelector(selectCurrentCity)).primary;
  const isFromCenter = useAppSelector(
    state => selectOrigin(state).kind === 'center',
  );
  const places = t('places', { count });
  return (
    <ScreenHeader title={t('title')} trailing={<RefreshButton />}>
      {count > 0 && (
        <Text variant="caption" color="onPrimary" style={styles.summary}>
          {isFromCenter ? t('fromCenter', { places, city }) : places}
        </Text>
      )}
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.md },
});

export default SavedHeader;
