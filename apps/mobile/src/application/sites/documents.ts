import type { Request } from '@emberseal/domain/commands/registry';
import type { Attachment } from '@emberseal/domain/media/model';
import type { Site } from '@emberseal/domain/sites/model';

const missingFrom = (others: readonly Attachment[]) => (document: Attachment) =>
  !others.some(({ id }) => id === document.id);

/** The commands that turn a site’s documents into `next`. */
export function documentRequests({ id: scope, documents }: Site, next: readonly Attachment[]) {
  return [
    ...next
      .filter(missingFrom(documents))
      .map((document): Request => ({ type: 'site.addDocument', scope, payload: { document } })),
    ...documents.filter(missingFrom(next)).map(({ id }): Request => ({
      type: 'site.removeDocument',
      scope,
      payload: { documentId: id },
    })),
  ];
}
