import type { Services } from '../sync/Services';
import { Bugsnag } from './bugsnag';

/** With no key, errors go to the console and nothing leaves the device. */
export function startCrashReports(apiKey: string): Services['reportError'] {
  if (!apiKey) return console.error;
  // The other kinds of breadcrumb hold tapped text and addresses, which name clients' sites.
  Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['error', 'state'], logger: null });
  return (error) => Bugsnag.notify(error instanceof Error ? error : String(error));
}
