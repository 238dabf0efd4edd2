import { toFieldFault } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';

/** Words for a field's fault, whether a schema or the API found it. */
export function useFaultMessage(fault: string | undefined) {
  const { t } = useTranslation();
  return fault === undefined ? undefined : t(`fault.${toFieldFault(fault)}`);
}
