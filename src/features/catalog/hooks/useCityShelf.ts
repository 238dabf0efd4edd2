import { useAppStore } from '@hooks/useStore';
import { shelfOf } from '../CityShelf';

export const useCityShelf = () => shelfOf(useAppStore());
