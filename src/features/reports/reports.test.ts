import { waitFor } from '@testing-library/react-native';
import { clockTicked } from '@features/device';
import { ApiError } from '@services/api/ApiError';
import { createFakeServices } from '../../../test/app/fakeServices';
import { launchApp } from '../../../test/app/launchApp';
import { reportFormSchema } from './reportForm';
import { reportQueued } from './reportsSlice';

const makeReport = ({ phone }) => ({
  id: phone.randomUuid(),
  restaurantId: 'fuk-1',
  kind: 'closed',
});
const refusal = status =>
  new ApiError(status, { code: 'refused', message: 'Refused' });

it('keeps a report made offline across a restart, and sends it once', async () => {
  const services = createFakeServices({ connection: 'offline' });
  const report = makeReport(services);
  launchApp(services).store.dispatch(reportQueued(report));

  const { store } = launchApp(services);
  services.connection.set('unmetered');
  await waitFor(() => expect(store.getState().reports.unsent).toEqual([]));
  expect(services.catalogApi.reports).toEqual([report]);
});

it('tries again after a rate limit, but drops a report that is refused for good', async () => {
  const services = createFakeServices();
  const { store } = launchApp(services);
  const [refused, limited] = [makeReport(services), makeReport(services)];
  const send = jest
    .spyOn(services.catalogApi, 'sendReport')
    .mockRejectedValueOnce(refusal(422))
    .mockRejectedValueOnce(refusal(429));
  store.dispatch(reportQueued(refused));
  store.dispatch(reportQueued(limited));
  await waitFor(() => expect(send).toHaveBeenCalledTimes(2));
  expect(store.getState().reports.unsent).toEqual([limited]);

  store.dispatch(clockTicked(services.clock.now() + 60_000));
  await waitFor(() => expect(services.catalogApi.reports).toEqual([limited]));
});

it('reads a price as typed, and ignores one whose field is hidden', () => {
  const read = (kind, priceYen) =>
    reportFormSchema.safeParse({ kind, priceYen, note: ' ' });
  expect(read('price', '７８０円').data).toEqual({
    kind: 'price',
    priceYen: 780,
  });
  expect(read('price', '7.5').error.issues).toMatchObject([
    { path: ['priceYen'], message: 'price_invalid' },
  ]);
  expect(read('hours', '7.5').data).toEqual({ kind: 'hours' });
});
