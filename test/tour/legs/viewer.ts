import type { Landmarks } from '../landmarks';
import { stopsIn } from '../stop';

const stop = stopsIn<Landmarks>();

export const viewerStops = [
  stop('portfolio-viewer', 'Portfolio'),
  stop('site-viewer', 'Site', (at) => at.site),
  stop('issue-viewer', 'Issue', (at) => at.issue),
  stop('record', 'Record', (at) => at.repaired),
  stop('photo', 'Record', (at) => at.repaired, 'Open photo 1: After'),
  stop(
    'document',
    'Site',
    (at) => ({ ...at.site, tab: 'documents' }),
    /fire strategy/,
    (page) => page.getByRole('group', { name: 'Page 1' }).waitFor(),
  ),
  stop('history', 'History', (at) => at.repaired),
  stop('history-as-at', 'History', (at) => at.repaired, 'As at'),
  stop('history-version', 'History', (at) => ({ ...at.repaired, version: 1 })),
  stop('not-for-you', 'People'),
];
