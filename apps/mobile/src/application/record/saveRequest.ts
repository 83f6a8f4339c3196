import type { Request } from '@emberseal/domain/commands/registry';

import type { Typing } from './typing';

export const NOWHERE = { buildingId: null, level: '', pin: null, labelCode: null };

export function saveRequest(
  typing: Typing & { number: string },
  submit: boolean,
  newId: () => string,
): Request {
  const { id: itemId, siteId: scope, kind, recordId, templateId, edits, number } = typing;
  const answers = { itemId, templateId, edits, submit };
  if (kind === 'correction' || kind === 'work') {
    return { type: 'record.followUp', scope, payload: { ...answers, recordId, kind } };
  }
  if (recordId) return { type: 'record.edit', scope, payload: { ...answers, recordId } };
  const payload = { ...answers, ...(typing.place ?? NOWHERE), number, recordId: newId() };
  return { type: 'record.create', scope, payload };
}
