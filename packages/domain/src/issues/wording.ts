import { dateText } from '../calendar/dates';
import { Attachment } from '../media/model';
import type { Cell, Change } from '../merge/model';
import { fits } from '../schema/validator';
import { counted } from '../text/counting';
import { dotted } from '../text/dotted';
import type { Defect, Severity } from './model';
import type { Progress } from './progress';

export const SEVERITY_NAMES: Record<Severity, string> = {
  critical: 'Critical',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

export const PROGRESS_NAMES: Record<Progress, string> = {
  open: 'Open',
  in_progress: 'In progress',
  ready: 'Ready to close',
  closed: 'Closed',
};

/** "Critical · 7 days · Install tested system". */
export function defectText({ severity, days, remedy }: Defect): string {
  return dotted(SEVERITY_NAMES[severity], counted(days, 'day'), remedy);
}

const FIELD_NAMES: Record<string, string> = {
  title: 'Title',
  description: 'Description',
  remedy: 'Remedy',
  severity: 'Severity',
  assignee: 'Assignee',
  dueDate: 'Due date',
  photos: 'Photo',
};

export const issueCellLabel = ({ field }: Cell) => FIELD_NAMES[field] ?? 'Detail';

export function issueCellText({ field }: Cell, value: unknown): string {
  if (value === null || value === undefined) return 'None';
  if (typeof value === 'object') return 'name' in value ? String(value.name) : 'Photos';
  if (field === 'dueDate') return dateText(String(value));
  return field === 'severity' ? SEVERITY_NAMES[value as Severity] : String(value);
}

export function addedPhotos(changes: readonly Change[]): Attachment[] {
  return changes.flatMap(({ to }) => (fits(Attachment, to) ? to : []));
}

/** An edit's changes in words. Added photos are shown as pictures instead. */
export function issueChangeLines(changes: readonly Change[]) {
  return changes
    .filter(({ field, to }) => field !== 'photos' || to === null)
    .map((change) => ({
      label: issueCellLabel(change),
      from: issueCellText(change, change.from),
      to: issueCellText(change, change.to),
    }));
}
