import type { Connection, ConnectionState } from '@services/device';
import { readSwitches, watchSwitch, type Switches } from '../switches.ts';

const STATES: Record<Switches['network'], ConnectionState> = {
  wifi: 'unmetered',
  mobile: 'metered',
  airplane: 'offline',
};

export const browserConnection: Connection = {
  watch(onChange) {
    const report = () =>
      onChange(navigator.onLine ? STATES[readSwitches().network] : 'offline');
    const unwatchSwitch = watchSwitch('network', report);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
      unwatchSwitch();
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
