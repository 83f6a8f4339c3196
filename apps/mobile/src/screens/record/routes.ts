import { staff, type Routes } from '../../navigation/routeTypes';

export type RecordParams = {
  Record: {
    siteId: string;
    itemId: string;
    recordId?: string;
    field?: string;
    followUp?: 'correction' | 'work';
    formId?: string;
    issueId?: string;
    inspectionId?: string;
  };
  NewRecord: {
    siteId: string;
    itemId: string;
    planId?: string;
    x?: number;
    y?: number;
    buildingId?: string;
    formId?: string;
    sameAs?: string;
    inspectionId?: string;
    labelCode?: string;
    field?: string;
  };
  MyDrafts: undefined;
};

export const recordRoutes: Routes<RecordParams> = {
  Record: { path: 'sites/:siteId/items/:itemId' },
  NewRecord: {
    path: 'sites/:siteId/new-record/:itemId',
    parse: { x: Number, y: Number },
    allow: staff,
  },
  MyDrafts: { path: 'drafts', allow: staff },
};
