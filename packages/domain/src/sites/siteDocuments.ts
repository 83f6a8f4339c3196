import { siteManagers, siteWriters } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { LIMITS } from '../limits';
import { Attachment } from '../media/model';
import { Id, Shape } from '../schema/primitives';
import { aboutSite, siteIn } from './siteIn';

export const addSiteDocument = defineCommand({
  scope: 'site',
  schema: Shape({ document: Attachment }),
  allow: siteWriters,
  ...aboutSite('Document added'),
  apply(docs, payload, { scope, stamp }) {
    const site = siteIn(docs, scope);
    const document = { ...payload.document, by: stamp.by };
    if (document.original.bytes > LIMITS.fileBytes) refuse('A document can be up to 50 MB.');
    if (site.documents.some(({ id }) => id === document.id)) return;
    docs.put('sites', { ...site, documents: [...site.documents, document] });
    docs.log(['sites', scope], {
      action: 'site.addDocument',
      title: `${document.name} added`,
      changes: [{ field: 'documents', member: document.id, from: null, to: document }],
    });
  },
});

export const removeSiteDocument = defineCommand({
  scope: 'site',
  schema: Shape({ documentId: Id }),
  allow: siteManagers,
  ...aboutSite('Document removed'),
  apply(docs, { documentId }, { scope }) {
    const site = siteIn(docs, scope);
    const document = site.documents.find(({ id }) => id === documentId);
    if (!document) return;
    docs.put('sites', { ...site, documents: site.documents.filter((other) => other !== document) });
    docs.log(['sites', scope], {
      action: 'site.removeDocument',
      title: `${document.name} removed`,
      changes: [{ field: 'documents', member: documentId, from: document, to: null }],
    });
  },
});
