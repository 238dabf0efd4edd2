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
  const [loadCount, setLoadCount] = useState(0);
  const [defaultSettings] = useState(stopFor({ ...target, durationMs: 0 }));

  useEffect(() => {
    if (loadCount === 0 || !focused || sentTarget.current === target) {
      return;
    }
    const timer = setTimeout(() => {
      sentTarget.current = target;
      ref.current?.setCamera(stopFor(target));
    }, 0);
    return () => clearTimeout(timer);
  }, [loadCount, focused, target]);

  return {
    ref,
    defaultSettings,
    /** For the style's load, which always comes, and again for the whole map's. */
    onLoaded() {
      sentTarget.current = null;
      setLoadCount(count => count + 1);
    },
    isMoveWaiting: () => sentTarget.current !== target,
  };
}
