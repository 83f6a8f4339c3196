import { SHARED } from '@emberseal/domain/commands/collections';

import type { SeededSite } from '../../dev/seed/site';

/** Publishes a form with a field for each kind of file, and gives the addresses of one record. */
export async function evidenceForm({ admin, siteId }: SeededSite, itemId = 'item') {
  const fields = [
    { key: 'photo', label: 'Photo', type: 'photo', required: false } as const,
    { key: 'clip', label: 'Clip', type: 'video', required: false } as const,
    { key: 'papers', label: 'Papers', type: 'document', required: false } as const,
  ];
  const sections = [{ key: 'evidence', title: 'Evidence', fields }];
  const design = { name: 'Evidence', workflowId: 'installation', check: false, sections };
  await admin.run('form.publish', SHARED, { formId: 'evidence', basedOn: 0, design });
  return {
    blank: `/sites/${siteId}/new-record/${itemId}?formId=evidence`,
    saved: `/sites/${siteId}/items/${itemId}`,
  };
}
