import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import ProgressBar from '@components/ProgressBar';
import Text from '@components/Text';
import { selectConnection } from '@features/device';
import { useAppSelector } from '@hooks/useStore';
import { formatSize, megabytes } from '../formatSize';
import type { Transfer } from '../records';
import { selectDueTransfer, waitsForWifi } from '../selectors';

interface TransferProgressProps {
  cityName: string;
  transfer: Transfer;
}

const TransferProgress = ({ cityName, transfer }: TransferProgressProps) => {
  const { t } = useTranslation('packs');
  const connection = useAppSelector(selectConnection);
  const isRunning = useAppSelector(selectDueTransfer) === transfer;
  const waiting = waitsForWifi(transfer, connection)
    ? 'waitingForWifi'
    : 'queued';
  const { receivedBytes, release } = transfer;
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="quietText">
        {t(`status.${isRunning ? 'downloading' : waiting}`, {
          received: megabytes(receivedBytes),
          size: formatSize(release.sizeBytes),
        })}
      </Text>
      <ProgressBar
        label={t('progress', { city: cityName })}
        progress={receivedBytes / release.sizeBytes}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});

export default TransferProgress;
