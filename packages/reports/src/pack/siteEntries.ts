import { dateText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { TYPE_NAMES } from '@emberseal/domain/inspections/wording';
import { inBatches } from '@emberseal/domain/lists/inBatches';

import { auditReport } from '../audit/auditReport';
import { issueList } from '../issues/issueList';
import { numberedPlans, plansWithin } from '../plan/numberedPlan';
import type { ReportFile } from '../request';
import { eventsOf } from '../selection/dossiers';
import type { Read } from '../source';
import { issueLog } from '../spreadsheets/issueLog';
import { register } from '../spreadsheets/register';
import { partTitle } from '../wording';
import type { ZipEntry } from '../zip/zipStream';
import { PACK_FORMAT, photosOfIssue, SITE_DATA } from './format';
import { handoverSummary } from './handoverSummary';
import type { Volume } from './indexPage';
import { documentsOf } from './volumes';

/** A workbook is put together whole in memory, so a pack's comes in parts of this many items. */
const REGISTER_ITEMS = 2000;

export type SiteData = Awaited<ReturnType<typeof siteData>>;

async function siteData({ source, plan }: Volume, read: Read) {
  const [site = source.site] = await read('sites');
  const issues = (await read('issues')).filter(({ itemId }) => !itemId);
  const inspections = await read('inspections');
  const templates = [...plan.templateIds].flatMap((id) => source.templates.get(id) ?? []);
  const workflowIds = templates.map(({ workflowId }) => workflowId);
  const subjectIds = [site, ...issues, ...inspections].map(({ id }) => id);
  return {
    format: PACK_FORMAT,
    site,
    buildings: source.buildings,
    plans: source.plans,
    templates,
    workflows: source.workflows.filter(({ id }) => workflowIds.includes(id)),
    systems: plan.systems,
    inspections,
    checklists: await read('checklists'),
    issues,
    events: await eventsOf(read, subjectIds),
  };
}

async function* reports(volume: Volume, { inspections }: SiteData): AsyncGenerator<ZipEntry> {
  const { source, plan, packer } = volume;
  const { selection } = plan;
  function add(folder: string, title: string, { name, content }: ReportFile) {
    const path = packer.pathFor(folder, title, name.slice(name.lastIndexOf('.') + 1));
    volume.reports.push(path);
    return packer.entry(path, content);
  }

  yield add('reports/', 'Handover summary and receipt', handoverSummary(source, plan));
  const parts = inBatches(selection.items, REGISTER_ITEMS);
  for (const [index, items] of parts.entries()) {
    const title = partTitle('Register', index, parts.length);
    yield add('reports/', title, await register(source, { ...selection, items }, 'xlsx'));
  }
  yield add('reports/', 'Issue list', issueList(source, {}));
  yield add('reports/', 'Issue log', await issueLog(source, { siteId: source.site.id }, 'xlsx'));
  for (const { id, type, dueDate, status } of inspections) {
    const title = `${TYPE_NAMES[type]} due ${dateText(dueDate)}`;
    if (status === 'completed') yield add('reports/', title, await auditReport(source, id));
  }
  for (const one of plansWithin(source, selection.filters)) {
    yield add('plans/', `Plan of ${one.title}`, numberedPlans(source, selection, [one]));
  }
}

/** What the first volume holds besides its items. */
export async function* siteEntries(volume: Volume): AsyncGenerator<ZipEntry> {
  const { source, plan, packer } = volume;
  const data = await source.atOnce(source.site.id, (read) => siteData(volume, read));
  yield packer.json(SITE_DATA, data);
  yield* reports(volume, data);
  yield* packer.media('documents/', data.site.documents);
  yield* packer.media('tested-systems/', plan.systems.flatMap(documentsOf), SHARED);
  yield* packer.media('media/', data.issues.flatMap(photosOfIssue));
}
