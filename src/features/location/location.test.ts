import { foregroundChanged } from '@features/device';
import { createFakeServices } from '../../../test/app/fakeServices';
import { launchApp } from '../../../test/app/launchApp';
import { selectPosition } from '.';

const position = { lat: 35.6812, lng: 139.7671 };
const prompts = ({ location }) =>
  [...location.watchers].map(([, , options]) => options.mayPrompt);

it('asks for permission on the first launch only', () => {
  const services = createFakeServices();
  launchApp(services);
  expect(prompts(services)).toEqual([true]);
  launchApp(services);
  expect(prompts(services)).toEqual([false]);
});

it('stops in the background and starts again in the foreground', () => {
  const services = createFakeServices({ position });
  const { store } = launchApp(services);
  store.dispatch(foregroundChanged(false));
  expect(prompts(services)).toEqual([]);
  store.dispatch(foregroundChanged(true));
  expect(prompts(services)).toEqual([false]);
});

it('keeps the last fix underground, and forgets it when permission is withdrawn', () => {
  const services = createFakeServices({ position });
  const { store } = launchApp(services);
  services.location.report('unavailable');
  expect(selectPosition(store.getState())).toEqual(position);
  services.location.report('denied');
  expect(selectPosition(store.getState())).toBeNull();
});
