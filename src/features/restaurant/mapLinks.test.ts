import { walkingDirectionsLink } from './mapLinks';

const place = { lat: 34.7025, lng: 135.4959 };
const google =
  'https://www.google.com/maps/dir/?api=1&destination=34.7025%2C135.4959&travelmode=walking';
const apple =
  'https://maps.apple.com/directions?destination=34.7025%2C135.4959&mode=walking';

it.each([
  ['android', '15', 'apple', google],
  ['ios', '18.4', 'google', google],
  ['ios', '18.4', 'apple', apple],
  ['ios', '26.0.1', 'apple', apple],
  [
    'ios',
    '18.3.2',
    'apple',
    'https://maps.apple.com/?daddr=34.7025%2C135.4959&dirflg=w',
  ],
])('on %s %s, preferring %s', (system, systemVersion, mapsApp, link) => {
  expect(walkingDirectionsLink(place, { system, systemVersion }, mapsApp)).toBe(
    link,
  );
});
