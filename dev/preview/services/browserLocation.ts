import type { LocationService } from '@services/device';
import { STANDPOINTS } from '../../standpoints.ts';
import { readSwitches, watchSwitch } from '../switches.ts';

type Watch = LocationService['watch'];

const standpoints = new Map(Object.entries(STANDPOINTS));

const watchBrowser: Watch = (onPosition, onFault, { mayPrompt }) => {
  let isStopped = false;
  let hasPosition = false;
  let watchId = 0;
  navigator.permissions.query({ name: 'geolocation' }).then(({ state }) => {
    if (isStopped) {
      return;
    }
    if (state === 'prompt' && !mayPrompt) {
      return onFault('denied');
    }
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        hasPosition = true;
        onPosition({ lat: coords.latitude, lng: coords.longitude });
      },
      error => {
        if (error.code === error.PERMISSION_DENIED) {
          onFault('denied');
        } else if (!hasPosition) {
          // Chromium also reports a lost signal before each emulated move.
          onFault('unavailable');
        }
      },
      { maximumAge: Infinity },
    );
  });
  return () => {
    isStopped = true;
    navigator.geolocation.clearWatch(watchId);
  };
};

const watchStandpoint: Watch = (onPosition, onFault) => {
  const position = standpoints.get(readSwitches().location);
  // A phone never answers within the call.
  const timer = setTimeout(() =>
    position ? onPosition(position) : onFault('denied'),
  );
  return () => clearTimeout(timer);
};

export const browserLocation: LocationService = {
  watch(...request) {
    const start = () =>
      readSwitches().location === 'browser'
        ? watchBrowser(...request)
        : watchStandpoint(...request);
    let stop = start();
    const unwatchSwitch = watchSwitch('location', () => {
      stop();
      stop = start();
    });
    return () => {
      unwatchSwitch();
      stop();
    };
  },
};
