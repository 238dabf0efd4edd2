import type { Camera, CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import type { CameraTarget } from '../../mapView';

// The two systems animate differently unless told both mode and duration.
const stopFor = ({ center, zoom, durationMs }: CameraTarget): CameraStop => ({
  centerCoordinate: [center.lng, center.lat],
  zoomLevel: zoom,
  animationMode: durationMs > 0 ? 'easeTo' : 'none',
  animationDuration: durationMs,
});

/**
 * Mapbox can lose a move made before the map has loaded, or in the tick that its
 * screen comes forward. So each target waits for both, and for one tick more.
 */
export function useMapboxCamera(target: CameraTarget, focused: boolean) {
  const ref = useRef<Camera>(null);
  const sentTarget = useRef<CameraTarget>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [defaultSettings] = useState(stopFor({ ...target, durationMs: 0 }));

  useEffect(() => {
    if (!isLoaded || !focused || sentTarget.current === target) {
      return;
    }
    const timer = setTimeout(() => {
      sentTarget.current = target;
      ref.current?.setCamera(stopFor(target));
    }, 0);
    return () => clearTimeout(timer);
  }, [isLoaded, focused, target]);

  return {
    ref,
    defaultSettings,
    onLoaded: () => setLoaded(true),
    isMoveWaiting: () => sentTarget.current !== target,
  };
}
