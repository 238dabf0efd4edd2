import type { Language } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';

/** The language that the interface is shown in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'ja' ? 'ja' : 'en';
}
