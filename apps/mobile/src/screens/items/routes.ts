import { staff, type Routes } from '../../navigation/routeTypes';

export type ItemsParams = {
  History: { siteId: string; itemId: string };
  Scan: { siteId?: string; bindItemId?: string; inspectionId?: string } | undefined;
  Label: { code: string };
  SentBack: undefined;
};

export const itemsRoutes: Routes<ItemsParams> = {
  History: {
    path: 'sites/:siteId/items/:itemId/history',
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
