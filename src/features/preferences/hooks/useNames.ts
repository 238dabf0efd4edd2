import { useAppSelector } from '@hooks/useStore';
import { selectPrimaryNameLang } from '../preferencesSlice';

interface Named {
  nameEn: string;
  nameJa: string;
}

/** A place's or city's names in the user's order. A repeated name shows once. */
export function useNames({ nameEn, nameJa }: Named) {
  const isJapaneseFirst = useAppSelector(selectPrimaryNameLang) === 'ja';
  const primary = isJapaneseFirst ? nameJa : nameEn;
  const other = isJapaneseFirst ? nameEn : nameJa;
  return { primary, secondary: other === primary ? undefined : other };
}
