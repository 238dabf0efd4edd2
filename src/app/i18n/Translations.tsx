import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { selectLanguage } from '@features/preferences';
import { useAppSelector } from '@hooks/useStore';
import { createI18n } from './createI18n';

interface TranslationsProps {
  children: ReactNode;
}

const Translations = ({ children }: TranslationsProps) => {
  const language = useAppSelector(selectLanguage);
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default Translations;
