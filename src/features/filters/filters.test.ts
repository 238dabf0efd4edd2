import { DEFAULT_FILTERS } from '@cheap-eats/domain';
import { clockTicked } from '@features/device';
import { filtersChanged, filtersReducer } from './filtersSlice';
import { nextFullHour, shifted } from './moments';

const at = time => Date.parse(`2027-01-07T${time}+09:00`);
const lunch = { date: '2027-01-07', time: '12:10' };

it('never has both Open now and Open at', () => {
  const timed = filtersReducer(
    { ...DEFAULT_FILTERS, openNow: true },
    filtersChanged({ openAt: lunch }),
  );
  expect(timed).toMatchObject({ openNow: false, openAt: lunch });
  expect(
    filtersReducer(timed, filtersChanged({ openNow: true })),
  ).toMatchObject({ openNow: true, openAt: null });
});

it('turns Open at into Open now when its moment comes', () => {
  const timed = { ...DEFAULT_FILTERS, openAt: lunch };
  expect(filtersReducer(timed, clockTicked(at('12:09')))).toBe(timed);
  expect(filtersReducer(timed, clockTicked(at('12:10')))).toMatchObject({
    openNow: true,
    openAt: null,
  });
});

it('offers only moments in the coming week', () => {
  expect(nextFullHour(at('23:30'))).toEqual({
    date: '2027-01-08',
    time: '00:00',
  });
  expect(shifted(lunch, -120, at('10:42')).time).toBe('10:50');
  expect(
    shifted({ date: '2027-01-13', time: '23:30' }, 60, at('10:42')),
  ).toEqual({ date: '2027-01-13', time: '23:50' });
});
