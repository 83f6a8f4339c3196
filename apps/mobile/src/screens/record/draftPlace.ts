import type { Draft } from '../../application/record/myDrafts';
import type { Place } from '../../navigation/useGo';

/** The screen that reopens a draft, at one of its fields. */
export function draftPlace(draft: Omit<Draft, 'unsaved'>, field?: string): Place {
  const { id: itemId, siteId, kind, recordId, place, inspectionId } = draft;
  const params = { siteId, itemId, field, inspectionId };
  return kind === 'new'
    ? ['NewRecord', { ...params, ...place?.pin }]
    : ['Record', { ...params, recordId: recordId ?? undefined }];
}
