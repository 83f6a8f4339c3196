import { staff, type Routes } from '../../navigation/routeTypes';

export type ItemsParams = {
  /** `asAt` is a calendar day. `version` is the position of the event whose outcome is open. */
  History: { siteId: string; itemId: string; asAt?: string; version?: number };
  Scan: { siteId?: string; bindItemId?: string; inspectionId?: string } | undefined;
  Label: { code: string };
  SentBack: undefined;
};

export const itemsRoutes: Routes<ItemsParams> = {
  History: { path: 'sites/:siteId/items/:itemId/history', parse: { version: Number } },
  Scan: { path: 'scan' },
  Label: { path: 'label/:code' },
  SentBack: { path: 'sent-back', allow: staff },
};
