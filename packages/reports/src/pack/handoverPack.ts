import { SHARED } from '@emberseal/domain/commands/collections';
import type { Item } from '@emberseal/domain/items/model';
import { inBatches } from '@emberseal/domain/lists/inBatches';
import { EXTENSIONS } from '@emberseal/domain/media/fileTypes';
import { safeFileName } from '@emberseal/domain/media/safeFileName';
import { dotted } from '@emberseal/domain/text/dotted';

import { paced } from '../paced';
import type { ReportFile } from '../request';
import { filtersText } from '../selection/describe';
import { dossiersOf } from '../selection/dossiers';
import { floorsOf, type Selection } from '../selection/select';
import { recordSheetsFile, SHEETS_A_FILE } from '../sheets/recordSheets';
import type { Source } from '../source';
import { fileName, partTitle } from '../wording';
import { zipStream, type ZipEntry } from '../zip/zipStream';
import { ITEM_DATA, PACK_FORMAT } from './format';
import { indexPage, type Volume } from './indexPage';
import { Packer } from './Packer';
import { siteEntries } from './siteEntries';
import { packedWith, planPack, VOLUME_LIMITS, type PackPlan } from './volumes';

type Entries = AsyncGenerator<ZipEntry>;

/** The same source, with each step's progress told as part of a larger one. */
const within = (source: Source, name: string | false): Source => ({
  ...source,
  progress: (step) => source.progress(step && { ...step, message: dotted(name, step.message) }),
});

async function* floorEntries(volume: Volume, name: string, items: readonly Item[]): Entries {
  const { packer } = volume;
  const source = within(volume.source, name);
  const selection = { ...volume.plan.selection, items };
  const sheet = packer.pathFor('record-sheets/', name, 'pdf');
  yield packer.entry(sheet, recordSheetsFile(source, selection, name).content);

  const reading = { step: 'Files of item', events: true, results: true };
  for await (const dossier of dossiersOf(source, items, reading)) {
    const { item, records, results, issues, events } = dossier;
    const data = packer.pathFor(ITEM_DATA, item.number, 'json');
    const attachments = packedWith(dossier, selection);
    yield packer.json(data, { format: PACK_FORMAT, item, records, results, issues, events });
    yield* packer.media(`media/${safeFileName(item.number)}/`, attachments);
    volume.items.push({ item, sheet, data, media: packer.pathsOf(attachments) });
  }
}

async function* logoEntries(volume: Volume): Entries {
  const { source, packer } = volume;
  const file = source.organisation.logo?.thumbnail;
  const readable = file && (await source.open(SHARED, file));
  if (!readable) return;
  volume.logo = packer.pathFor('data/', 'logo', EXTENSIONS[file.type]);
  yield packer.entry(volume.logo, await readable.read());
}

/** The index comes last, when it is known which files could be had. */
async function* volumeEntries(whole: Source, plan: PackPlan, index: number): Entries {
  const { length } = plan.volumes;
  const source = within(whole, length > 1 && partTitle('Volume', index, length));
  const packer = new Packer(source);
  const volume: Volume = { source, plan, index, packer, reports: [], items: [] };
  if (index === 0) yield* siteEntries(volume);
  const floors = await paced(floorsOf(source, plan.volumes[index] ?? []), source.progress);
  for (const { name, items } of floors) {
    for (const some of inBatches(items, SHEETS_A_FILE)) yield* floorEntries(volume, name, some);
  }
  yield* logoEntries(volume);
  yield packer.text('index.html', await paced(indexPage(volume), source.progress));
  await source.progress();

  const { id, name, reference } = source.site;
  yield* packer.manifest({
    format: PACK_FORMAT,
    organisation: source.organisation.name,
    site: { id, name, reference },
    madeBy: source.author,
    madeAt: new Date(source.now).toISOString(),
    covers: filtersText(source, plan.selection.filters),
    volume: index + 1,
    volumes: length,
  });
}

export async function* handoverPack(
  source: Source,
  selection: Selection,
  limits = VOLUME_LIMITS,
): AsyncGenerator<ReportFile> {
  const plan = await planPack(source, selection, limits);
  for (const index of plan.volumes.keys()) {
    yield {
      name: fileName(source, partTitle('Handover pack', index, plan.volumes.length), 'zip'),
      type: 'application/zip',
      content: zipStream(volumeEntries(source, plan, index)),
    };
  }
}
