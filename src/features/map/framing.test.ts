import { boxHolds } from '@cheap-eats/domain';
import {
  cameraFitting,
  cameraOn,
  cameraRevealing,
  clearBox,
  offsetOf,
} from './framing';

const frame = { width: 390, height: 640, top: 90, bottom: 250 };
const zooms = { min: 4, max: 17 };

it('centres a place between the chips and the card', () => {
  const place = { lat: 43.06, lng: 141.35 };
  const { x, y } = offsetOf(cameraOn(place, 15, frame), place);

  expect(x).toBeCloseTo(0);
  expect(frame.height / 2 + y).toBeCloseTo(240, 1);
});

it.each([
  ['wide', [139.6, 35.68, 139.8, 35.681]],
  ['tall', [141.67, 45.3, 141.671, 45.45]],
])('fits a %s box with room for its pills', (_, box) => {
  const [west, south, east, north] = box;
  const camera = cameraFitting(box, frame, zooms);
  const holdsBox = padding =>
    [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ].every(corner => boxHolds(clearBox(camera, frame, padding), corner));

  expect(holdsBox(-30)).toBe(true);
  expect(holdsBox(-70)).toBe(false);
});

it('gives a usable camera for one point, and when cards cover the whole map', () => {
  const covered = { ...frame, top: 400, bottom: 400 };

  expect(cameraFitting([139, 35, 139, 35], frame, zooms).zoom).toBe(17);
  expect(
    cameraFitting([139, 35, 139.01, 35.01], covered, zooms).zoom,
  ).toBeGreaterThan(10);
});

it.each([
  ['clear of the card and the button', frame, 310],
  ['into the middle of a narrow gap', { ...frame, top: 350 }, 370],
])('pans a covered place %s', (_, covered, expectedY) => {
  const camera = { center: { lat: 35.68, lng: 139.76 }, zoom: 15 };
  const place = { lat: 35.676, lng: 139.761 };
  const { x, y } = offsetOf(cameraRevealing(place, camera, covered), place);

  expect(x).toBeCloseTo(offsetOf(camera, place).x);
  expect(covered.height / 2 + y).toBeCloseTo(expectedY, 1);
});
