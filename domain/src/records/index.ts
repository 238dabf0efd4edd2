export * from './basics.ts';
export * from './cities.ts';
export * from './filters.ts';
export * from './pack.ts';
export * from './report.ts';
export * from './restaurant.ts';
export * from './schedule.ts';
