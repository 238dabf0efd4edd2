import { pinsInView, type Pin } from '@cheap-eats/domain';
import { useMemo } from 'react';
import { useAppSelector } from '@hooks/useStore';
import { clearBox, type Frame } from '../framing';
import type { Matches } from '../matches';
import { selectCamera } from '../selectors';

/** Pins reach this many points past the screen, so that a pan finds them drawn. */
const PAN_MARGIN = 240;

const NO_PINS: Pin[] = [];

export function usePins({ index, rows }: Matches, { width, height }: Frame) {
  const camera = useAppSelector(selectCamera);
  return useMemo((): Pin[] => {
    if (!index) {
      return NO_PINS;
    }
    const wholeMap = { width, height, top: 0, bottom: 0 };
    const bbox = clearBox(camera, wholeMap, PAN_MARGIN);
    return pinsInView(index, rows, { bbox, zoom: camera.zoom });
  }, [index, rows, camera, width, height]);
}
