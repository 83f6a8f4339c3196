import { Type, type Static } from '@sinclair/typebox';

import { siteManagers } from '../access/permissions';
import { defineCommand, refuse, type Context, type Documents } from '../commands/define';
import { LIMITS } from '../limits';
import { isImage } from '../media/fileTypes';
import { FileRef } from '../media/model';
import { Id, Shape, ShortText } from '../schema/primitives';
import { countHeld } from '../sites/census';
import { CENSUS } from '../sites/model';
import { figure } from '../text/counting';
import { TileLayer } from './model';
import { PlanDetails } from './planDetails';
import { aboutPlan, planIn } from './planIn';
import { shapeDiffers, sizeOf, TILE_SIZE, tilesIn } from './tiles';

const NewDrawing = Shape({
  id: Id,
  fileName: ShortText,
  tileSize: Type.Integer({ minimum: 256, maximum: 2 * TILE_SIZE }),
  layers: Type.Array(TileLayer, { minItems: 1, maxItems: 8 }),
  thumbnail: FileRef,
});
export type NewDrawing = Static<typeof NewDrawing>;

function isPyramid({ layers, tileSize }: NewDrawing): boolean {
  return layers.every((layer, index) => {
    const coarser = layers[index - 1];
    const follows = coarser ? coarser.width <= layer.width : layer.tiles.length === 1;
    const pictures = layer.tiles.every(({ type }) => isImage(type));
    return follows && pictures && layer.tiles.length === tilesIn(layer, tileSize).length;
  });
}

/** Stores a revision, and gives what its plan shows of it. */
function putDrawing(docs: Documents, planId: string, drawing: NewDrawing, { stamp }: Context) {
  const { thumbnail, ...manifest } = drawing;
  const { width, height } = sizeOf(drawing);
  if (Math.max(width, height) > LIMITS.planSidePixels) {
    refuse(`A plan can be up to ${figure(LIMITS.planSidePixels)} pixels a side.`);
  }
  if (!isPyramid(drawing)) refuse('Parts of this drawing are missing. Upload it again.');
  if (docs.get('drawings', drawing.id)) refuse('This drawing has already been added.');
  docs.put('drawings', { ...manifest, planId, by: stamp.by, at: stamp.at });
  return { width, height, thumbnail };
}

export const addPlan = defineCommand({
  scope: 'site',
  schema: Shape({
    planId: Id,
    buildingId: Id,
    ...PlanDetails.properties,
    order: Type.Integer({ minimum: 0 }),
    drawing: NewDrawing,
  }),
  allow: siteManagers,
  ...aboutPlan('New plan'),
  reads: ({ buildingId }) => [['buildings', buildingId], CENSUS],
  creates: ({ planId, drawing }) => [
    ['plans', planId],
    ['drawings', drawing.id],
  ],
  apply(docs, { planId, buildingId, order, drawing, ...typed }, context) {
    if (docs.get('plans', planId)) refuse('This plan already exists.');
    const name = typed.name.trim();
    countHeld(docs, 'buildings', buildingId, 1);
    docs.put('plans', {
      id: planId,
      buildingId,
      name,
      level: typed.level.trim(),
      order,
      drawingIds: [drawing.id],
      ...putDrawing(docs, planId, drawing, context),
      removed: false,
    });
    docs.log(['sites', context.scope], {
      action: 'plan.add',
      title: `Plan ${name} added`,
      detail: { planId, drawingId: drawing.id, fileName: drawing.fileName },
    });
  },
});

/** Pins are fractions held by their items, so a new drawing touches none of them. */
export const replacePlan = defineCommand({
  scope: 'site',
  schema: Shape({ planId: Id, drawing: NewDrawing }),
  allow: siteManagers,
  ...aboutPlan('New drawing'),
  creates: ({ drawing }) => [['drawings', drawing.id]],
  apply(docs, { planId, drawing }, context) {
    const plan = planIn(docs, planId);
    if (plan.removed) countHeld(docs, 'buildings', plan.buildingId, 1);
    const shown = putDrawing(docs, planId, drawing, context);
    const drawingIds = [...plan.drawingIds, drawing.id];
    docs.put('plans', { ...plan, ...shown, drawingIds, removed: false });
    docs.log(['sites', context.scope], {
      action: 'plan.replace',
      title: `Plan ${plan.name} given a new drawing`,
      ...(shapeDiffers(plan, shown) && { note: 'The new drawing has a different shape.' }),
      detail: { planId, drawingId: drawing.id, fileName: drawing.fileName },
    });
  },
});
