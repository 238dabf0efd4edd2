import type { City } from '@cheap-eats/domain';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@hooks/useStore';
import { selectOfflinePack } from '../offlinePack';

export const useOfflinePack = (city: City) =>
  useAppSelector(state => selectOfflinePack(state, city), shallowEqual);
