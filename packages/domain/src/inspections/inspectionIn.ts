import { aboutRow } from '../commands/aboutRow';
import { refuse, type Documents, type RowReader } from '../commands/define';
import type { Happening } from '../history/model';
import type { Inspection } from './model';
import { TYPE_NAMES } from './wording';

export function inspectionIn(docs: RowReader, inspectionId: string): Inspection {
  return docs.get('inspections', inspectionId) ?? refuse('That inspection is not on this site.');
}

export function saveInspection(docs: Documents, inspection: Inspection, happening: Happening) {
  docs.put('inspections', inspection);
  docs.log(['inspections', inspection.id], { ...happening, inspectionId: inspection.id });
}

export const aboutInspection = aboutRow(
  'inspections',
  'inspectionId',
  (docs, id) => TYPE_NAMES[inspectionIn(docs, id).type],
);
