import type { LatLng } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import type { AppStore } from '@app/store';
import { useServices } from '@hooks/useServices';
import { useAppStore } from '@hooks/useStore';
import type { LocationFault } from '@services/device';
import { notify } from '@utils/notify';
import {
  positionRequested,
  selectLocationFault,
  selectPosition,
} from '../locationSlice';

const requestPosition = (store: AppStore) =>
  new Promise<LatLng | LocationFault>(resolve => {
    const unsubscribe = store.subscribe(() => {
      const state = store.getState();
      const outcome = selectPosition(state) ?? selectLocationFault(state);
      if (outcome) {
        unsubscribe();
        resolve(outcome);
      }
    });
    store.dispatch(positionRequested());
  });

/** Finds the user, asking for permission if need be. On failure it says why and gives null. */
export function useLocate() {
  const { t } = useTranslation('location');
  const { links } = useServices();
  const store = useAppStore();

  return async (): Promise<LatLng | null> => {
    const outcome = await requestPosition(store);
    if (outcome === 'denied') {
      notify(t('denied'), {
        label: t('openSettings'),
        onPress: () => links.openSystemSettings(),
      });
      return null;
    }
    if (outcome === 'unavailable') {
      notify(t('unavailable'));
      return null;
    }
    return outcome;
  };
}
