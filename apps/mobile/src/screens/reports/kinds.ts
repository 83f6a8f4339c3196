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
    icon: 'file-document-outline',
    filters: [...WORK, 'itemId', 'earlierWork', 'everything'],
  },
  plan: {
    title: 'Numbered plan',
    summary: 'Each drawing on A3, with its pins numbered and a key',
    icon: 'map-marker-multiple-outline',
    filters: ['planId', 'form', 'status', 'everything'],
  },
  audit: {
    title: 'Audit report',
    summary: 'An inspection’s results by floor, its defects and what has changed',
    icon: 'clipboard-check-outline',
    filters: [],
  },
  issues: {
    title: 'Issue list',
    summary: 'Defects, deadlines and evidence, as a PDF or spreadsheet',
    icon: 'alert-circle-outline',
    filters: [],
  },
  register: {
    title: 'Register',
    summary: 'A spreadsheet of every answer, with totals to back an invoice',
    icon: 'table-large',
    filters: [...WORK, 'asAt', 'earlierWork', 'everything'],
  },
  labels: {
    title: 'QR labels',
    summary: 'A4 sheets of labels for items, or blanks to bind on site',
    icon: 'qrcode',
    filters: [...WORK, 'itemId', 'everything'],
  },
  pack: {
    title: 'Handover pack',
    summary: 'One ZIP of the reports, plans, original photos and history',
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
