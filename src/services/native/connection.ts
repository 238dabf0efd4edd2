import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, ConnectionState } from '../device';

// By type, because `isConnected` is also false for a kind of network that the library does not know.
function toState({ type, details }: NetInfoState): ConnectionState {
  if (type === 'none') {
    return 'offline';
  }
  return details?.isConnectionExpensive === false ? 'unmetered' : 'metered';
}

export function createConnection(): Connection {
  // Otherwise the library calls a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: onChange =>
      NetInfo.addEventListener(state => onChange(toState(state))),
  };
}
