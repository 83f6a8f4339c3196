// Import this with import(). These make one chunk, because Expo moves whatever two chunks share
// into the first load. Each is still evaluated only when it is asked for.

export { loadingReportWriter } from '@emberseal/reports/loading';

export const registerReader = (): typeof import('@emberseal/reports/register/Register') =>
  require('@emberseal/reports/register/Register');

export const zipWriter = (): typeof import('@emberseal/reports/zip/zipStream') =>
  require('@emberseal/reports/zip/zipStream');
