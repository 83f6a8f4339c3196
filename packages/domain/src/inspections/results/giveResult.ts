import { Type } from '@sinclair/typebox';

import { siteWriters } from '../../access/permissions';
import { defineCommand, refuse } from '../../commands/define';
import { itemIn } from '../../items/itemIn';
import { reportClashes } from '../../merge/conflicts';
import { Id, Nullable, OneOf, Shape, ShortText } from '../../schema/primitives';
import { PageHint } from '../checklist';
import { startedIn } from '../listing';
import { VERDICTS, type Verdict } from '../model';
import { RESULT_NAMES, resultTitle, TYPE_NAMES, verdictName } from '../wording';
import { clashesOf } from './findings';
import { aboutResult, resultIn, type ResultNaming } from './resultIn';
import { settleResult } from './settleResult';

const naming = { inspectionId: Id, itemId: Id, page: PageHint };

export const giveResult = defineCommand({
  scope: 'site',
  schema: Shape({
    ...naming,
    verdict: OneOf(VERDICTS),
    reason: ShortText,
    /** The finding that was showing, and the item's open fails that were. */
    seen: Nullable(Id),
    seenFails: Type.Array(Id, { maxItems: 1000 }),
  }),
  allow: siteWriters,
  ...aboutResult(
    ({ verdict }: ResultNaming & { verdict: Verdict }) => `Result: ${RESULT_NAMES[verdict]}`,
  ),
  apply(docs, { inspectionId, itemId, page, verdict, seen, seenFails, ...typed }, context) {
    const { stamp, arrivedAt } = context;
    const inspection = startedIn(docs, inspectionId);
    const item = itemIn(docs, itemId);
    const reason = verdict === 'not_accessible' ? typed.reason.trim() : '';
    if (verdict === 'not_accessible' && !reason) refuse('Say why the item could not be reached.');

    const cleared = item.openFails.filter(({ id }) => verdict === 'pass' && seenFails.includes(id));
    const openFails = item.openFails.filter((fail) => !cleared.includes(fail));
    if (verdict === 'fail') openFails.push({ id: stamp.id, inspectionId, at: stamp.at });

    const result = resultIn(docs, inspectionId, item);
    const finding = { ...stamp, verdict, reason, cleared };
    const finished = inspection.status === 'completed';
    const clashes = finished ? [] : clashesOf(result.findings, finding, seen);
    reportClashes(docs, context, clashes, {
      cause: 'bothChanged',
      subject: ['results', result.id],
      itemId,
      title: () => `${item.number} · ${TYPE_NAMES[inspection.type]} result`,
      text: (_, value) => verdictName(value) ?? '',
    });
    settleResult(docs, {
      inspection,
      page,
      item: { ...item, openFails },
      result: { ...result, findings: [...result.findings, finding] },
      addendum: { verdict, reason, by: stamp.by, at: stamp.at, arrivedAt },
      happening: {
        action: `result.${verdict}`,
        title: resultTitle(verdict, inspection.type),
        detail: { verdict },
        ...(reason && { note: reason }),
        ...(clashes.length > 0 && { clashes }),
      },
    });
  },
});

/** Takes back the sender's last finding on this device, and never anyone else's. */
export const undoResult = defineCommand({
  scope: 'site',
  schema: Shape({ ...naming, verdict: OneOf(VERDICTS) }),
  allow: siteWriters,
  ...aboutResult<ResultNaming>(() => 'Result undone'),
  apply(docs, { inspectionId, itemId, page, verdict }, { stamp, arrivedAt }) {
    const inspection = startedIn(docs, inspectionId);
    const item = itemIn(docs, itemId);
    const result = resultIn(docs, inspectionId, item);
    const undone = result.findings.findLast(({ device }) => device === stamp.device);
    if (undone?.verdict !== verdict || undone.by.id !== stamp.by.id) {
      refuse('There is no result of yours to undo.');
    }
    const openFails = [...undone.cleared, ...item.openFails.filter(({ id }) => id !== undone.id)];
    settleResult(docs, {
      inspection,
      page,
      item: { ...item, openFails },
      result: { ...result, findings: result.findings.filter((finding) => finding !== undone) },
      addendum: { verdict: null, reason: '', by: stamp.by, at: stamp.at, arrivedAt },
      happening: {
        action: 'result.undo',
        title: 'Result undone',
        note: resultTitle(verdict, inspection.type),
      },
    });
  },
});
