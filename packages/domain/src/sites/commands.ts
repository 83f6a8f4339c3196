import { addBuilding, editBuilding, orderBuildings, removeBuilding } from './buildings';
import { archiveSite, createSite, editSite, restoreSite, setAuditDate } from './siteDetails';
import { addSiteDocument, removeSiteDocument } from './siteDocuments';

export const siteCommands = {
  'site.create': createSite,
  'site.edit': editSite,
  'site.archive': archiveSite,
  'site.restore': restoreSite,
  'site.setAuditDate': setAuditDate,
  'site.addDocument': addSiteDocument,
  'site.removeDocument': removeSiteDocument,
  'building.add': addBuilding,
  'building.edit': editBuilding,
  'building.order': orderBuildings,
  'building.remove': removeBuilding,
};
