import { useTranslation } from 'react-i18next';
import { formatSize } from '../formatSize';
import type { Fault } from '../records';

export function useFaultText(fault: Fault | undefined) {
  const { t } = useTranslation('packs');
  return (
    fault &&
    t(`faults.${fault.reason}`, { size: formatSize(fault.missingBytes ?? 0) })
  );
}
