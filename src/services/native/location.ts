import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationService } from '../device';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

// Not from GPS, which on Android may never answer indoors.
const FIRST_FIX = {
  enableHighAccuracy: false,
  timeout: 15_000,
  maximumAge: 60_000,
};
const METERS_BETWEEN_FIXES = 10;

type Access = 'precise' | 'approximate' | 'none';

async function androidAccess(mayPrompt: boolean): Promise<Access> {
  // Asking again after "Approximate" would press the user for more.
  if (mayPrompt && !(await PermissionsAndroid.check(COARSE))) {
    await PermissionsAndroid.requestMultiple([FINE, COARSE]);
  }
  if (await PermissionsAndroid.check(FINE)) {
    return 'precise';
  }
  return (await PermissionsAndroid.check(COARSE)) ? 'approximate' : 'none';
}

export const nativeLocation: LocationService = {
  watch(onPosition, onFault, { mayPrompt }) {
    const isAndroid = Platform.OS === 'android';
    let isStopped = false;
    let hasPosition = false;
    let watchId: number | undefined;

    function report({ coords }: GeolocationResponse) {
      hasPosition = true;
      onPosition({ lat: coords.latitude, lng: coords.longitude });
    }

    // This request cannot be cancelled, and may answer after a better fix.
    function reportFirst(response: GeolocationResponse) {
      if (!isStopped && !hasPosition) {
        report(response);
      }
    }

    function fail({ code, PERMISSION_DENIED }: GeolocationError) {
      const isDenied = code === PERMISSION_DENIED;
      if (!isStopped && (isDenied || !hasPosition)) {
        onFault(isDenied ? 'denied' : 'unavailable');
      }
    }

    function start(access: Access) {
      if (isStopped) {
        return;
      }
      if (access === 'none') {
        return onFault('denied');
      }
      Geolocation.setRNConfiguration({
        skipPermissionRequests: isAndroid || !mayPrompt,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android',
      });
      // A watch has no timeout, and on iOS says nothing of an earlier refusal. This
      // request does both. It goes first because on iOS it ends a running watch.
      Geolocation.getCurrentPosition(reportFirst, fail, FIRST_FIX);
      watchId = Geolocation.watchPosition(report, fail, {
        enableHighAccuracy: access === 'precise',
        distanceFilter: METERS_BETWEEN_FIXES,
      });
    }

    if (isAndroid) {
      androidAccess(mayPrompt).then(start, () => start('none'));
    } else {
      // iOS prompts within the request, and itself blurs an approximate position.
      start('precise');
    }

    return () => {
      isStopped = true;
      if (watchId !== undefined) {
        Geolocation.clearWatch(watchId);
      }
      // The library hands the same id to the next watch.
      watchId = undefined;
    };
  },
};
