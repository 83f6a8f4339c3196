import type { Named } from '../commands/collections';
import { refuse, type RowReader } from '../commands/define';
import type { Site } from './model';

export function siteIn(docs: RowReader, siteId: string): Site {
  return docs.get('sites', siteId) ?? refuse('This site no longer exists.');
}

/** The subject and description of a command that changes the site's own row. */
export const aboutSite = (change: string) => ({
  subject: (_: unknown, siteId: string): Named => ['sites', siteId],
  describe: (_: unknown, docs: RowReader, siteId: string) => ({
    thing: siteIn(docs, siteId).name,
    change,
  }),
});
