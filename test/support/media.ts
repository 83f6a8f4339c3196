import { filesOf, type Attachment, type AttachmentKind } from '@emberseal/domain/media/model';

import { MemoryMediaStore } from './memory/MemoryMediaStore';
import { memoryServices } from './memory/memoryServices';
import { memorySite } from './memory/memorySite';
import type { Login } from './memory/openSession';
import { Phone } from './memory/Phone';
import { newSeal } from './seals';

const TYPES = { photo: 'image/jpeg', video: 'video/mp4', document: 'application/pdf' } as const;
const FIELDS = { photo: 'afterPhoto', video: 'clip', document: 'attachment' };

export const bytesOf = (text: string) => new TextEncoder().encode(text);

/** A site whose phones share one media store. */
export async function siteWithStore() {
  const site = await memorySite();
  const mediaStore = new MemoryMediaStore();
  return {
    ...site,
    mediaStore,
    phoneOf: (login: Login) =>
      Phone.signedIn(site, login, memoryServices(site.backend, { mediaStore })),
    uploaded: () => [...mediaStore.files.values()].map((bytes) => new TextDecoder().decode(bytes)),
    awaited: async () =>
      (await site.organisation.rows(site.siteId, 'awaited')).flatMap(({ marks }) => marks),
  };
}

/** Stores and holds an attachment, as a field does. Its files' contents are their own names. */
export async function capture(
  { workspace }: Phone,
  scope: string,
  name: string,
  kind: AttachmentKind = 'photo',
): Promise<Attachment> {
  const { transfers, services, account } = workspace;
  const copy = (which: string) => transfers.store(scope, bytesOf(`${name} ${which}`), 'image/jpeg');
  const attachment: Attachment = {
    id: services.newId(),
    kind,
    name,
    at: account.now(),
    by: { id: account.access.get().id, name: 'Test inspector' },
    original: await transfers.store(scope, bytesOf(name), TYPES[kind]),
    ...(kind !== 'document' && { view: await copy('view'), thumbnail: await copy('thumbnail') }),
  };
  const { id, thumbnail = null } = attachment;
  await transfers.hold({ id, scope, kind, label: name, thumbnail, files: filesOf(attachment) });
  return attachment;
}

/** Saves a new seal with these attachments, and gives the command's id. */
export function saveSeal(phone: Phone, siteId: string, itemId: string, ...attached: Attachment[]) {
  const { payload } = newSeal(siteId, itemId);
  const edits = attached.map((value) => ({
    field: FIELDS[value.kind],
    member: value.id,
    value,
    seen: null,
  }));
  return phone.workspace.run('record.create', siteId, { ...payload, edits });
}

/** Lets the phone sync, upload, confirm and download all that it can for now. */
export async function settle(phone: Phone): Promise<void> {
  await phone.idle();
  await phone.workspace.transfers.uploader.settled();
  await phone.idle();
  await phone.workspace.transfers.downloader.run();
}

/** The contents of the files that a person has on a phone for one site, sorted. */
export async function filesOn({ services }: Phone, person: { id: string }, scope: string) {
  const files = services.openFiles(person.id);
  const contents = (await files.list(scope)).map(async (file) =>
    new TextDecoder().decode(await (await files.open(scope, file))?.read()),
  );
  return (await Promise.all(contents)).sort();
}
