import type { RowReader } from '../commands/define';
import { attachmentsIn } from '../forms/answers';
import { visibleValues } from '../forms/fields';
import type { Template, Values } from '../forms/model';
import { awaitedMark, isAwaited } from '../media/awaited';
import { filesOf } from '../media/model';
import { warningsFor } from '../systems/warnings';
import { counted } from '../text/counting';
import type { Evidence, ItemRecord } from './model';
import { templateIn } from './recordIn';

export function evidenceOf(template: Template, values: Values): Evidence {
  return attachmentsIn(visibleValues(template, values)).map((attachment) => [
    ...new Set(filesOf(attachment).map(({ hash }) => awaitedMark(hash))),
  ]);
}

export function stillToCome(evidence: Evidence, awaited: (mark: string) => boolean): Evidence {
  return evidence.filter((marks) => marks.some(awaited));
}

/** What an approver must give a reason for overlooking. */
export interface Concerns {
  warnings: string[];
  missing: Evidence;
}

export function concernsAbout(docs: RowReader, record: ItemRecord): Concerns {
  const template = templateIn(docs, record.templateId);
  return {
    warnings: warningsFor(template, record.values, docs),
    missing: stillToCome(evidenceOf(template, record.values), (mark) => isAwaited(docs, mark)),
  };
}

/** "1 warning and 2 files still to come", or nothing. */
export function concernsText(warnings: number, files: number): string {
  const parts = [
    warnings > 0 && counted(warnings, 'warning'),
    files > 0 && `${counted(files, 'file')} still to come`,
  ];
  return parts.filter(Boolean).join(' and ');
}
