import { staff, type Routes } from '../../navigation/routeTypes';

export type ItemsParams = {
  /** `asAt` is a calendar day. `version` is the position of the event whose outcome is open. */
  History: { siteId: string; itemId: string; asAt?: string; version?: number };
  Scan: { siteId?: string; bindItemId?: string; inspectionId?: string } | undefined;
  Label: { code: string };
  SentBack: undefined;
};

export const itemsRoutes: Routes<ItemsParams> = {
  History: {
    path: 'sites/:siteId/items/:itemId/history',
    parse: { version: Number },
    screen: () => require('./HistoryScreen').HistoryScreen,
  },
  Scan: { path: 'scan', screen: () => require('./ScanScreen').ScanScreen },
  Label: { path: 'label/:code', screen: () => require('./LabelScreen').LabelScreen },
  SentBack: {
    path: 'sent-back',
    allow: staff,
    screen: () => require('./SentBackScreen').SentBackScreen,
  },
};
