import type { Unsubscribe } from '@services/device';

export const stopAll =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach(stop => stop());
