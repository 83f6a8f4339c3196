import { LIMITS } from '@emberseal/domain/limits';
import type { FileRef } from '@emberseal/domain/media/model';
import type { NewDrawing } from '@emberseal/domain/plans/drawings';
import { TILE_SIZE } from '@emberseal/domain/plans/tiles';

import type { PageChoice } from '../../media/pdf/jobs';
import type { Renderer } from '../../media/pdf/Renderer';
import type { PlanSource } from '../../media/plans/planSource';
import type { Transfers } from '../../sync/files/Transfers';

type Request = Readonly<{
  id: string;
  siteId: string;
  source: PlanSource;
  choice: PageChoice;
  /** Called before each tile is stored. It stops the work by throwing. */
  onTile: (stored: number) => void;
}>;

/** Cuts a page into tiles on this device, and holds them as one upload for a command to name. */
export async function storeDrawing(
  renderer: Renderer,
  transfers: Pick<Transfers, 'store' | 'hold'>,
  { id, siteId: scope, source, choice, onTile }: Request,
): Promise<NewDrawing> {
  const stored: FileRef[] = [];
  const hold = (thumbnail: FileRef | null, files: FileRef[]) =>
    transfers.hold({ id, scope, kind: 'plan', label: 'Drawing', thumbnail, files });

  const { layers, thumbnail } = await renderer
    .tiles(source, choice, async (jpeg) => {
      onTile(stored.length);
      const tile = await transfers.store(scope, jpeg, 'image/jpeg');
      stored.push(tile);
      return tile;
    })
    .catch(async (error) => {
      // Held files that no command names are cleared away at the next start.
      if (stored.length > 0) await hold(null, stored);
      throw error;
    });

  await hold(thumbnail, [thumbnail, ...layers.flatMap(({ tiles }) => tiles)]);
  const fileName = source.name.slice(-LIMITS.nameCharacters);
  return { id, fileName, tileSize: TILE_SIZE, layers, thumbnail };
}
