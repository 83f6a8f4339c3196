import { counted, figure } from '../text/counting';
import { dotted } from '../text/dotted';
import { VERDICTS, type Counts, type InspectionType, type Verdict } from './model';

export const TYPE_NAMES: Record<InspectionType, string> = {
  annual_audit: 'Annual audit',
  periodic: 'Periodic inspection',
  installation: 'Installation inspection',
};

export const RESULT_NAMES: Record<Verdict | 'pending', string> = {
  pass: 'Passed',
  fail: 'Failed',
  not_accessible: 'Not accessible',
  pending: 'Pending',
};

/** Undefined for a value that is not a verdict. */
export function verdictName(value: unknown): string | undefined {
  const verdict = VERDICTS.find((known) => known === value);
  return verdict && RESULT_NAMES[verdict];
}

/** "Passed annual audit". */
export function resultTitle(verdict: Verdict, type: InspectionType): string {
  const link = verdict === 'not_accessible' ? ' at ' : ' ';
  return `${RESULT_NAMES[verdict]}${link}${TYPE_NAMES[type].toLowerCase()}`;
}

/** An item that could not be reached is checked off, but was never seen. */
export function totalsOf(counts: Counts) {
  const seen = counts.pass + counts.fail;
  const checked = seen + counts.not_accessible;
  return { seen, checked, total: checked + counts.pending };
}

/** "1,812 of 2,000 seen". */
export function coverageText({ seen, total }: { seen: number; total: number }): string {
  return `${figure(seen)} of ${figure(total)} seen`;
}

export function checkedText(counts: Counts): string {
  const { checked, total } = totalsOf(counts);
  return `${figure(checked)} of ${figure(total)} checked`;
}

/** "148 of 212 checked · 6 failed · 11 not accessible". */
export function progressText(counts: Counts): string {
  return dotted(
    checkedText(counts),
    counts.fail > 0 && `${figure(counts.fail)} failed`,
    counts.not_accessible > 0 && `${figure(counts.not_accessible)} not accessible`,
  );
}

/** "131 passed · 6 failed · 64 pending". */
export function countsText(counts: Counts): string {
  return [...VERDICTS, 'pending' as const]
    .filter((result) => counts[result] > 0)
    .map((result) => `${figure(counts[result])} ${RESULT_NAMES[result].toLowerCase()}`)
    .join(' · ');
}

export function repeatText(months: number | null): string | null {
  if (months === null) return null;
  return months === 1 ? 'Every month' : `Every ${counted(months, 'month')}`;
}
