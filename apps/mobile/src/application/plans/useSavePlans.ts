import type { NewDrawing } from '@emberseal/domain/plans/drawings';
import { layerSizes, tilesIn } from '@emberseal/domain/plans/tiles';

import type { Renderer } from '../../media/pdf/Renderer';
import { useCommands } from '../commands';
import { useWorkspace } from '../session';
import { useLongJob } from '../useLongJob';
import { storeDrawing } from './storeDrawing';
import type { PlanFile } from './usePlanFiles';

/** `done` counts files, and grows by a fraction with each tile. */
export type SaveProgress = Readonly<{ name: string; done: number; total: number }>;

type Save = (file: PlanFile, drawing: NewDrawing) => Promise<unknown>;

const tileCount = ({ preview }: PlanFile) =>
  preview ? layerSizes(preview.storedSize).flatMap((layer) => tilesIn(layer)).length + 1 : Infinity;

/** Turns picked files into plans, one after another. Each call resolves false if it is cancelled. */
export function useSavePlans(renderer: Renderer, siteId: string) {
  const { transfers, store } = useWorkspace();
  const { run, newId } = useCommands();
  const job = useLongJob<SaveProgress>();

  const saveEach = (files: readonly PlanFile[], save: Save) =>
    job.run(async ({ signal, onProgress }) => {
      try {
        for (const [index, file] of files.entries()) {
          const onTile = (stored: number) => {
            if (signal.aborted) throw new Error('Cancelled.');
            const done = index + stored / tileCount(file);
            onProgress({ name: file.source.name, done, total: files.length });
          };
          onTile(0);
          const request = { ...file, id: newId(), siteId, onTile };
          await save(file, await storeDrawing(renderer, transfers, request));
        }
        return true;
      } catch (error) {
        if (signal.aborted) return false;
        throw error;
      }
    });

  return {
    progress: job.progress,
    cancel: job.stopAndHide,
    add: (buildingId: string, files: readonly PlanFile[], onAdded: (id: string) => void) =>
      saveEach(files, async ({ id: planId, name, level }, drawing) => {
        const plans = await store.view.rows(siteId, 'plans').load();
        const order = Math.max(-1, ...plans.map((plan) => plan.order)) + 1;
        await run('plan.add', siteId, { planId, buildingId, name, level, order, drawing });
        onAdded(planId);
      }),
    replace: (planId: string, file: PlanFile) =>
      saveEach([file], (_, drawing) => run('plan.replace', siteId, { planId, drawing })),
  };
}
