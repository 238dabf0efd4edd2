export { placesToRecheck } from './recheck.ts';
export { dismissReports, listOpenReports } from './reports.ts';
