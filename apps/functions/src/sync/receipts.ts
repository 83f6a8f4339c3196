import type { Address, Collection } from '@emberseal/domain/commands/collections';
import { LAYOUT } from '@emberseal/domain/sync/layout';
import type { Owner } from '@emberseal/domain/sync/owned';
import type { Command } from '@emberseal/domain/sync/wire';

import { writing, type Database, type DocumentWrite, type Path } from '../database/Database';

/** The rows that each applied command wrote, by the command's id. */
export type Receipts = Map<string, readonly Address[]>;

/** One for a whole commit, so that a receipt costs each command no read or write of its own. */
interface ReceiptsDocument {
  orgId: string;
  commandIds: string[];
  json: string;
}

type Packed = [commandId: string, rows: [scope: string, collection: Collection, id: string][]][];

const receiptsPath = (author: Owner): Path<ReceiptsDocument> => LAYOUT.personal(author, 'receipts');

export async function findReceipts(
  database: Database,
  author: Owner,
  commands: readonly Command[],
): Promise<Receipts> {
  const anyOf = commands.map(({ id }) => id);
  const found = await database.list(receiptsPath(author), { field: 'commandIds', anyOf });
  const packed = [...found.values()].flatMap(({ json }): Packed => JSON.parse(json));
  return new Map(
    packed.map(([commandId, rows]) => [
      commandId,
      rows.map(([scope, collection, id]) => ({ scope, collection, id })),
    ]),
  );
}

export function receiptsWrite(author: Owner, receipts: Receipts): DocumentWrite {
  const commandIds = [...receipts.keys()];
  const packed: Packed = [...receipts].map(([commandId, rows]) => [
    commandId,
    rows.map(({ scope, collection, id }) => [scope, collection, id]),
  ]);
  const document = { orgId: author.orgId, commandIds, json: JSON.stringify(packed) };
  return writing<ReceiptsDocument>(`${receiptsPath(author)}/${commandIds[0]}`, document, null);
}
