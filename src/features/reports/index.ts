export { reportsReducer, reportsStorage } from './reportsSlice';
export { default as ReportScreen } from './screens/ReportScreen';
export { startReports } from './startReports';
export { reportsStrings } from './strings';
