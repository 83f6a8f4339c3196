import type { Event } from '@bugsnag/browser';

import { version } from '../../package.json';
import type { Services } from '../sync/Services';
import { Bugsnag } from './bugsnag';

/** A message can quote anything that was typed, and a page's address can hold a password link. */
function keepOnlyTheStack(event: Event): void {
  event.context = undefined;
  event.request.url = undefined;
  for (const error of event.errors) {
    error.errorMessage = '';
    for (const frame of error.stacktrace) frame.file = frame.file?.replace(/[?#].*/, '');
  }
}

const PRIVATE = {
  onError: keepOnlyTheStack,
  enabledBreadcrumbTypes: [],
  // Every key, because metadata holds whatever was thrown.
  redactedKeys: [/./],
  collectUserIp: false,
  autoTrackSessions: false,
  trackInlineScripts: false,
};

/** With no key, errors go to the console and nothing leaves the device. */
export function startCrashReports(apiKey: string): Services['reportError'] {
  if (!apiKey) return console.error;
  Bugsnag.start({ apiKey, appVersion: version, logger: null, ...PRIVATE });
  return (error) => Bugsnag.notify(error instanceof Error ? error : String(error));
}
