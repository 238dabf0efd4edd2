import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { lazy, Suspense } from 'react';
import type { Views } from '../../views';
import MapboxView from './MapboxView';

/** Null without a token: Android crashes on making a map that has none. */
export function createMapView(token: string | undefined): Views['MapView'] {
  if (!token?.trim()) {
    return null;
  }
  // In this order: on Android, turning telemetry off makes a map of its own.
  const StartedView = lazy(async () => {
    await setAccessToken(token.trim());
    setTelemetryEnabled(false);
    return { default: MapboxView };
  });
  return props => (
    <Suspense>
      <StartedView {...props} />
    </Suspense>
  );
}
