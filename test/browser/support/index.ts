export { expect } from '@playwright/test';
export { STANDPOINTS } from '../../../dev/standpoints.ts';
export { test } from './fixtures.ts';
export type { Phone } from './phone.ts';
