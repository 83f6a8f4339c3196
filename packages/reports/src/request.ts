import type { IssueFilters } from '@emberseal/domain/issues/log';

import type { StockName } from './labels/stocks';

export interface Filters {
  itemId?: string;
  planId?: string;
  building?: string;
  level?: string;
  status?: string;
  form?: string;
  person?: string;
  /** Calendar days, both included, on which the work was done or, with `byApproval`, approved. */
  from?: string;
  until?: string;
  byApproval?: boolean;
  /** As the server held it at the end of this day. */
  asAt?: string;
  /** Work that later work has replaced, too. */
  earlierWork?: boolean;
  /** Drafts, and void, removed and deleted items, too. */
  everything?: boolean;
}

export interface LabelLayout {
  stock: StockName;
  /** How many labels have already gone from the first sheet. */
  used: number;
  contact: string;
}

export type SheetFormat = 'xlsx' | 'csv';

export type ReportRequest =
  | { kind: 'sheets' | 'plan' | 'pack'; filters: Filters }
  | { kind: 'register'; filters: Filters; format: SheetFormat }
  | { kind: 'audit'; inspectionId: string }
  | { kind: 'issueList'; filters: IssueFilters }
  /** With no `siteId` among its filters, it spans every site. */
  | { kind: 'issueLog'; filters: IssueFilters; format: SheetFormat }
  | { kind: 'labels'; filters: Filters; layout: LabelLayout }
  | { kind: 'blanks'; count: number; batchId: string; layout: LabelLayout };

/** Nothing is made until `content` is read. */
export interface ReportFile {
  name: string;
  type: string;
  content: AsyncIterable<Uint8Array>;
}
