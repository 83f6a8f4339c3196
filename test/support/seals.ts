import type { Request } from '@emberseal/domain/commands/registry';

const named = (itemId: string) => ({ itemId, recordId: `${itemId}-record`, submit: false });

/** A draft on the starter form, numbered with its own id. */
export function newSeal(siteId: string, itemId: string, room = 'Riser') {
  const place = { buildingId: null, level: '', pin: null };
  const edits = [{ field: 'room', value: room, seen: null }];
  const seal = { number: itemId, labelCode: null, templateId: 'penetration-seal_1', edits };
  const payload = { ...named(itemId), ...place, ...seal };
  return { type: 'record.create', scope: siteId, payload } satisfies Request;
}

/** `seen` is the command that set the room which was showing. */
export function roomEdit(siteId: string, itemId: string, room: string, seen: string | null = null) {
  const payload = { ...named(itemId), edits: [{ field: 'room', value: room, seen }] };
  return { type: 'record.edit', scope: siteId, payload } satisfies Request;
}
