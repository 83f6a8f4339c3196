import type { Values } from '@emberseal/domain/forms/model';
import { rowsOf, systemOf } from '@emberseal/domain/forms/values';
import type { Item } from '@emberseal/domain/items/model';
import { bytesIn, distinctFiles, filesOf, type Attachment } from '@emberseal/domain/media/model';
import type { TestedSystem } from '@emberseal/domain/systems/model';

import { dossiersOf } from '../selection/dossiers';
import type { Selection } from '../selection/select';
import { hasOpenDefect, standingOf } from '../selection/standing';
import type { Source } from '../source';
import { attachmentsOfItem, type ItemData } from './format';

/** Well inside what a plain ZIP, a memory stick and a phone's share sheet can each take. */
export const VOLUME_LIMITS = { bytes: 1024 ** 3, files: 20_000, items: 1000 };

type Load = typeof VOLUME_LIMITS;

const MEASURES = ['bytes', 'files', 'items'] as const;

export interface PackPlan {
  selection: Selection;
  /** The items of each volume. The first also holds all that is about the whole site. */
  volumes: Item[][];
  templateIds: ReadonlySet<string>;
  systems: TestedSystem[];
}

/** A defect's evidence goes in even where it is on a draft. */
export const packedWith = (data: ItemData, { filters }: Selection) =>
  attachmentsOfItem(data, filters.everything || hasOpenDefect(standingOf(data.item)));

export const documentsOf = ({ evidence, drawings }: TestedSystem) => [...evidence, ...drawings];

function loadOf(attachments: readonly Attachment[], items: number): Load {
  const files = distinctFiles(attachments.flatMap(filesOf));
  return { bytes: bytesIn(files), files: files.length, items };
}

const systemIdsIn = (values: Values): string[] =>
  Object.values(values).flatMap(
    (value) => systemOf(value)?.systemId ?? rowsOf(value).flatMap((row) => systemIdsIn(row.values)),
  );

function split(loads: readonly [Item, Load][], start: Load, limits: Load): Item[][] {
  let [volume, held]: [Item[], Load] = [[], start];
  const volumes = [volume];
  for (const [item, load] of loads) {
    const overflows = MEASURES.some((measure) => held[measure] + load[measure] > limits[measure]);
    if (overflows && volume.length > 0) {
      [volume, held] = [[], loadOf([], 0)];
      volumes.push(volume);
    }
    volume.push(item);
    for (const measure of MEASURES) held[measure] += load[measure];
  }
  return volumes;
}

export async function planPack(source: Source, selection: Selection, limits: Load) {
  const loads: [Item, Load][] = [];
  const [templateIds, systemIds] = [new Set<string>(), new Set<string>()];
  const reading = { step: 'Measuring item', results: true };
  for await (const dossier of dossiersOf(source, selection.items, reading)) {
    loads.push([dossier.item, loadOf(packedWith(dossier, selection), 1)]);
    for (const { templateId, values } of dossier.records) {
      templateIds.add(templateId);
      for (const id of systemIdsIn(values)) systemIds.add(id);
    }
  }
  const systems = source.systems.filter(({ id }) => systemIds.has(id));
  const siteLoad = loadOf([...source.site.documents, ...systems.flatMap(documentsOf)], 0);
  const volumes = split(loads, siteLoad, limits);
  return { selection, volumes, templateIds, systems } satisfies PackPlan;
}
