export * from './boxes.ts';
export * from './cityArea.ts';
export { bearingDegrees, haversineMeters, walkingMinutes } from './distance.ts';
