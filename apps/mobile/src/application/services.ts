export type { Services } from '../sync/Services';
