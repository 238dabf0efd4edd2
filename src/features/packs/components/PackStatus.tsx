import type { City } from '@cheap-eats/domain';
import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';
import Text from '@components/Text';
import { useLanguage } from '@hooks/useLanguage';
import { formatCount, formatDate } from '@utils/format';
import { formatSize } from '../formatSize';
import { useFaultText } from '../hooks/useFaultText';
import type { OfflinePack } from '../offlinePack';

interface PackStatusProps {
  city: City;
  pack: OfflinePack;
}

const PackStatus = ({ city, pack }: PackStatusProps) => {
  const { t } = useTranslation('packs');
  const language = useLanguage();
  const { state, installed, transfer } = pack;
  const fault = useFaultText(transfer?.fault);
  const warning = state === 'outdated' ? t('status.newerPrices') : fault;

  function summary() {
    if (installed) {
      // The phone's own day, since many download before they fly.
      const day = formatISO(installed.downloadedAt, { representation: 'date' });
      return t(state === 'failed' ? 'status.stillWorks' : 'status.ready', {
        size: formatSize(installed.unpackedBytes),
        date: formatDate(day, 'day', language),
      });
    }
    if (city.restaurantCount === 0) {
      return t('status.unpublished');
    }
    return t('status.available', {
      size: formatSize(city.packSizeBytes),
      count: city.restaurantCount,
      places: formatCount(city.restaurantCount),
    });
  }

  return (
    <>
      <Text variant="caption" color="quietText">
        {summary()}
      </Text>
      {warning !== undefined && (
        <Text role="status" variant="captionStrong" color="warning">
          {warning}
        </Text>
      )}
    </>
  );
};

export default PackStatus;
