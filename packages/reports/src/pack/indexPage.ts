import { dateText } from '@emberseal/domain/calendar/dates';
import { SEVERITY_NAMES } from '@emberseal/domain/issues/wording';
import type { Item } from '@emberseal/domain/items/model';
import { systemName } from '@emberseal/domain/systems/model';
import { counted, figure } from '@emberseal/domain/text/counting';
import { present } from '@emberseal/domain/lists/present';
import { mapping, type Steps } from '@emberseal/domain/lists/steps';
import { dotted } from '@emberseal/domain/text/dotted';

import { isLate, openDefects } from '../issues/chooseIssues';
import { SEVERITY_TONES } from '../issues/issueTable';
import type { Tone } from '../pdf/look';
import { MARKS, statusCounts } from '../pdf/marks';
import { floorsOf } from '../selection/select';
import { standingOf, statusText } from '../selection/standing';
import type { Source } from '../source';
import { placeText, syncNotes } from '../wording';
import { MAINTENANCE_ADVICE, NO_SITE_DOCUMENTS, STANDING_OF_PACK } from './advice';
import { MANIFEST } from './format';
import { packParticulars } from './handoverSummary';
import { fileLink, hrefOf, list, markup, STYLE, table, type Markup } from './markup';
import type { Packer } from './Packer';
import { documentsOf, type PackPlan } from './volumes';

interface IndexedItem {
  item: Item;
  sheet: string;
  data: string;
  media: string[];
}

/** One volume, with the paths of what has gone into it so far. */
export interface Volume {
  source: Source;
  plan: PackPlan;
  index: number;
  packer: Packer;
  logo?: string;
  reports: string[];
  items: IndexedItem[];
}

const badge = (tone: Tone, text: string) => markup`<span class="badge ${tone}">${text}</span>`;
const section = (title: string, body: Markup) => markup`<h2>${title}</h2>\n${body}\n`;
const sentence = (text: string) => markup`<p>${text}</p>`;

function* defects({ source }: Volume): Steps<Markup> {
  const rows = yield* mapping(openDefects(source), (issue) => {
    const { title, severity, remedy, dueDate } = issue.values;
    const due = dotted(dueDate && dateText(dueDate), isLate(source, issue) && 'Overdue');
    const level = badge(SEVERITY_TONES[severity], SEVERITY_NAMES[severity]);
    return [issue.itemNumber ?? 'Whole site', title, level, remedy, due];
  });
  if (rows.length === 0) return sentence('None.');
  return yield* table(['Item', 'Defect', 'Severity', 'Remedy', 'Due'], rows);
}

function* items(volume: Volume): Steps<Markup> {
  const rows = yield* mapping(volume.items, ({ item, sheet, data, media }) => {
    const standing = standingOf(item);
    return [
      markup`<a href="${hrefOf(sheet)}#nameddest=${item.id}">${item.number}</a>`,
      placeText(volume.source, item, item.current?.location),
      item.current?.formName ?? 'Pinned defect',
      badge(MARKS[standing.status].tone, statusText(standing)),
      list(media.map(fileLink)),
      markup`<a href="${hrefOf(data)}">JSON</a>`,
    ];
  });
  return yield* table(
    ['Record sheet', 'Location', 'Form', 'Status', 'Original files', 'History'],
    rows,
  );
}

function* volumes({ source, plan }: Volume): Steps<Markup> {
  const rows = [];
  for (const [index, held] of plan.volumes.entries()) {
    const floors = (yield* floorsOf(source, held)).map(
      (floor) => `${floor.name}: ${floor.items[0]?.number} to ${floor.items.at(-1)?.number}`,
    );
    const whole = index === 0 ? ['The reports, plans and documents of the whole site'] : [];
    rows.push([String(index + 1), list([...whole, ...floors])]);
  }
  return yield* table(['Volume', 'Holds'], rows);
}

function* wholeSite({ source, plan, packer, reports }: Volume): Steps<Markup[]> {
  const { documents } = source.site;
  const systems = plan.systems.map((system) => [
    systemName(system),
    system.standard,
    list(packer.pathsOf(documentsOf(system)).map(fileLink)),
  ]);
  return present([
    section('Reports and plans', list(reports.map(fileLink))),
    systems.length > 0 &&
      section('Tested systems', yield* table(['System', 'Test standard', 'Documents'], systems)),
    section(
      'Installer’s credentials and site documents',
      documents.length
        ? list(packer.pathsOf(documents).map(fileLink))
        : sentence(NO_SITE_DOCUMENTS),
    ),
    section('Looking after the fire stopping', list(MAINTENANCE_ADVICE)),
  ]);
}

/** A page with no script and nothing from the network, so that it opens anywhere, for decades. */
export function* indexPage(volume: Volume): Steps<string> {
  const { source, plan, index, logo } = volume;
  const absent = volume.packer.absent.map(({ path }) => path);
  const several = plan.volumes.length > 1;
  const part = several && `Volume ${index + 1} of ${plan.volumes.length}`;
  const title = dotted('Fire stopping handover', part);
  const notes = present([
    ...syncNotes(source),
    absent.length > 0 && `This pack lacks ${counted(absent.length, 'file')}, listed at the end.`,
  ]);
  const counts = statusCounts(plan.selection.items).map(
    ({ tone, value, label }) => markup`<div class="${tone}"><b>${figure(value)}</b>${label}</div>`,
  );
  return markup`<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${dotted(source.site.name, title)}</title>
<style>${STYLE}</style>
<header>${logo && markup`<img src="${hrefOf(logo)}" alt="">`}${source.organisation.name}</header>
<main>
<h1>${title}</h1>
<dl>${packParticulars(source, plan).map(([label, text]) => markup`<dt>${label}</dt><dd>${text}</dd>`)}</dl>
${notes.map((note) => markup`<p class="notice waiting">${note}</p>`)}
<div class="figures">${counts}</div>
${sentence(STANDING_OF_PACK)}
${several && section('Volumes', yield* volumes(volume))}
${section('Open issues', yield* defects(volume))}
${index === 0 && (yield* wholeSite(volume))}
${section('Items', yield* items(volume))}
${absent.length > 0 && section('Files that this pack lacks', list(absent))}
<p>${fileLink(MANIFEST)} lists every file here with its SHA-256, so that any change can be found.</p>
</main>
</html>
`.text;
}
