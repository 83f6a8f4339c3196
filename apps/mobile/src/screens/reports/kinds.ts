import type { Site } from '@emberseal/domain/sites/model';
import type { Filters } from '@emberseal/reports/request';

import type { IconName } from '../../components/Icon';
import type { ReportChoices } from './routes';

export const KIND_NAMES = [
  'sheets',
  'plan',
  'audit',
  'issues',
  'register',
  'labels',
  'pack',
] as const;
export type KindName = (typeof KIND_NAMES)[number];

interface Kind {
  title: string;
  summary: string;
  purpose: string;
  icon: IconName;
  /** The filters that it offers, and so the only ones that it obeys. */
  filters: readonly (keyof Filters)[];
}

const PLACE = ['building', 'level'] as const;
const WORK = [...PLACE, 'form', 'status', 'person', 'from', 'until', 'byApproval'] as const;

export const KINDS: Record<KindName, Kind> = {
  sheets: {
    title: 'Record sheets',
    summary: 'Each item’s answers, photos, plan extract and history',
    purpose: 'The proof of each seal, to send or to file.',
    icon: 'file-document-outline',
    filters: [...WORK, 'itemId', 'earlierWork', 'everything'],
  },
  plan: {
    title: 'Numbered plan',
    summary: 'Each drawing on A3, with its pins numbered and a key',
    purpose: 'To walk round with. It prints clearly in black and white.',
    icon: 'map-marker-multiple-outline',
    filters: ['planId', 'form', 'status', 'everything'],
  },
  audit: {
    title: 'Audit report',
    summary: 'An inspection’s results by floor, its defects and what has changed',
    purpose: 'An item that was not reached never counts as passed.',
    icon: 'clipboard-check-outline',
    filters: [],
  },
  issues: {
    title: 'Issue list',
    summary: 'Defects, deadlines and evidence, as a PDF or spreadsheet',
    purpose: 'What is to be put right, by whom and by when.',
    icon: 'alert-circle-outline',
    filters: [],
  },
  register: {
    title: 'Register',
    summary: 'A spreadsheet of every answer, with totals to back an invoice',
    purpose: 'Give it a period to count the work for an invoice.',
    icon: 'table-large',
    filters: [...WORK, 'asAt', 'earlierWork', 'everything'],
  },
  labels: {
    title: 'QR labels',
    summary: 'A4 sheets of labels for items, or blanks to bind on site',
    purpose: 'Scanning one opens its item’s record.',
    icon: 'qrcode',
    filters: [...WORK, 'itemId', 'everything'],
  },
  pack: {
    title: 'Handover pack',
    summary: 'One ZIP of the reports, plans, original photos and history',
    purpose: 'For the client to keep. It opens without Emberseal.',
    icon: 'package-variant-closed',
    filters: [...PLACE, 'everything'],
  },
};

export type FormProps = Readonly<{
  kind: KindName;
  site: Site;
  choices: ReportChoices;
  choose: (changed: ReportChoices) => void;
}>;
