import type { Payload } from '@emberseal/domain/commands/registry';
import { ITEMS_AN_IMPORT } from '@emberseal/domain/items/importItems';

import type { Preview } from './preview';

/** Answers are stored twice, with their history, and a character may take three bytes. */
const CHARACTERS_AN_IMPORT = 100_000;
/** No tap is heard while a command is applied. */
const ITEMS_A_TURN = ITEMS_AN_IMPORT / 4;

/** The commands that import a preview's new rows, each made only when it is asked for. */
export function* payloadsOf({ rows, fresh }: Preview, fileName: string) {
  const templateId = rows.destination.template.id;
  let payload: Payload<'item.import'> = { templateId, buildings: [], items: [] };
  let characters = 0;
  for (const row of fresh) {
    const item = {
      itemId: rows.itemId(row),
      number: row.number,
      ...rows.content(row.index, fileName),
    };
    const building = rows.building(row.index);
    if (building && !payload.buildings.includes(building)) payload.buildings.push(building);
    payload.items.push(item);
    characters += JSON.stringify(item).length;
    if (payload.items.length < ITEMS_A_TURN && characters < CHARACTERS_AN_IMPORT) continue;
    yield payload;
    payload = { templateId, buildings: [], items: [] };
    characters = 0;
  }
  if (payload.items.length) yield payload;
}
