export * from './account/index.ts';
export * from './city/index.ts';
export * from './geo/index.ts';
export * from './hours/index.ts';
export * from './records/index.ts';
export * from './text/index.ts';
export * from './time/index.ts';
