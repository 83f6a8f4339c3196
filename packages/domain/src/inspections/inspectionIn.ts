import type { Named } from '../commands/collections';
import { refuse, type Documents } from '../commands/define';
import type { Happening } from '../history/model';
import type { Inspection } from './model';
import { TYPE_NAMES } from './wording';

interface Naming {
  inspectionId: string;
}

export function inspectionIn(docs: Pick<Documents, 'get'>, inspectionId: string): Inspection {
  return docs.get('inspections', inspectionId) ?? refuse('That inspection is not on this site.');
}

export function saveInspection(docs: Documents, inspection: Inspection, happening: Happening) {
  docs.put('inspections', inspection);
  docs.log(['inspections', inspection.id], { ...happening, inspectionId: inspection.id });
}

/** The subject and description of a command that changes an inspection as a whole. */
export const aboutInspection = (change: string) => ({
  subject: ({ inspectionId }: Naming): Named => ['inspections', inspectionId],
  describe: ({ inspectionId }: Naming, docs: Pick<Documents, 'get'>) => ({
    thing: TYPE_NAMES[inspectionIn(docs, inspectionId).type],
    change,
  }),
});
