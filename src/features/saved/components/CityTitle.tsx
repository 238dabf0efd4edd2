import { findCityFacts } from '@cheap-eats/domain';
import SectionTitle from '@components/SectionTitle';
import { useNames } from '@features/preferences';
import { formatCount } from '@utils/format';

interface CityTitleProps {
  cityId: string;
  count: number;
}

const CityTitle = ({ cityId, count }: CityTitleProps) => {
  const names = useNames(
    findCityFacts(cityId) ?? { nameEn: cityId, nameJa: cityId },
  );
  return (
    <SectionTitle>{`${names.primary} · ${formatCount(count)}`}</SectionTitle>
  );
};

export default CityTitle;
