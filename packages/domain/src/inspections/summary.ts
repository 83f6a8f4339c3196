import type { Author } from '../access/model';
import type { Item } from '../items/model';
import { groupBy } from '../lists/groupBy';
import { filtering, visiting, type Steps } from '../lists/steps';
import { markAt } from './checklist';
import { NO_COUNTS, type Addendum, type Counts, type Inspection, type Result } from './model';
import { latestOfEachDevice } from './results/findings';
import { countsOn, finalMarksOf, walkOf, type WalkSources } from './walk/walk';
import { totalsOf } from './wording';

export interface SummaryLine {
  item: Item;
  /** "Block A · Level 3". */
  floor: string;
  result: Result;
}

export interface Summary {
  counts: Counts;
  coverage: { seen: number; total: number };
  floors: { key: string; name: string; counts: Counts }[];
  /** Every item with a result, in walking order. The lists below are drawn from it. */
  lines: SummaryLine[];
  newlyFailed: SummaryLine[];
  stillFailing: SummaryLine[];
  putRight: SummaryLine[];
  /** Passed, but by someone who had not seen another's fail, which therefore still counts. */
  disputed: SummaryLine[];
  unreached: SummaryLine[];
  /** Why items could not be reached, commonest first. */
  reasons: { reason: string; count: number }[];
  addenda: (Addendum & { item: Item })[];
  inspectors: Author[];
}

function hasUnansweredFail({ findings }: Result): boolean {
  const answered = findings.flatMap(({ cleared }) => cleared.map(({ id }) => id));
  return latestOfEachDevice(findings).some(
    ({ id, verdict }) => verdict === 'fail' && !answered.includes(id),
  );
}

function reasonsOf(unreached: readonly SummaryLine[]): Summary['reasons'] {
  return [...groupBy(unreached, ({ result }) => result.values.reason ?? '')]
    .map(([reason, lines]) => ({ reason, count: lines.length }))
    .sort((a, b) => b.count - a.count);
}

/** The figures of an inspection, for its summary screen and its report. Give it a site's rows. */
export function* summaryOf(
  inspection: Inspection,
  sources: WalkSources & { results: readonly Result[] },
): Steps<Summary> {
  const walk = yield* walkOf(inspection.id, sources, finalMarksOf(inspection));
  const results = new Map<string, Result>();
  const inspectors = new Map<string, Author>();
  yield* visiting(sources.results, (result) => {
    if (result.inspectionId !== inspection.id) return;
    results.set(result.itemId, result);
    for (const { by } of result.findings) inspectors.set(by.id, by);
  });

  const floors = new Map<string, Summary['floors'][number]>();
  const lines: SummaryLine[] = [];
  yield* visiting(walk.stops, (stop) => {
    const { key, name } = stop.floor;
    const mark = markAt(inspection.marks, stop);
    if (mark === 'gone') return;
    const floor = floors.get(key) ?? { key, name, counts: { ...NO_COUNTS } };
    floor.counts[mark] += 1;
    floors.set(key, floor);
    const result = results.get(stop.itemId);
    if (result?.values.verdict) lines.push({ item: stop.item, floor: name, result });
  });

  const addenda: Summary['addenda'] = [];
  yield* visiting(sources.items, (item) => {
    for (const late of results.get(item.id)?.addenda ?? []) addenda.push({ ...late, item });
  });

  const given = (verdict: string) =>
    filtering(lines, ({ result }) => result.values.verdict === verdict);
  const failed = yield* given('fail');
  const passed = yield* given('pass');
  const unreached = yield* given('not_accessible');
  const counts = countsOn(walk, inspection);
  const { seen, total } = totalsOf(counts);
  return {
    counts,
    coverage: { seen, total },
    floors: [...floors.values()],
    lines,
    newlyFailed: failed.filter(({ result }) => !result.before.failing),
    stillFailing: failed.filter(({ result }) => result.before.failing),
    putRight: yield* filtering(
      passed,
      ({ result }) => result.before.failing && !hasUnansweredFail(result),
    ),
    disputed: yield* filtering(passed, ({ result }) => hasUnansweredFail(result)),
    unreached,
    reasons: reasonsOf(unreached),
    addenda: addenda.sort((a, b) => a.at - b.at),
    inspectors: [...inspectors.values()],
  };
}
