import { Refusal, refuse } from '@emberseal/domain/commands/define';
import { LIMITS } from '@emberseal/domain/limits';
import { isImage, isVideo } from '@emberseal/domain/media/fileTypes';
import {
  filesOf,
  type Attachment,
  type AttachmentKind,
  type FileType,
} from '@emberseal/domain/media/model';
import { COPIES } from '@emberseal/domain/media/pictures';
import { sizeWithin } from '@emberseal/domain/media/scaling';
import { lengthText } from '@emberseal/domain/media/wording';

import { checkFile } from '../../media/capture/checkFile';
import type { PickedFile } from '../../media/LocalFile';
import type { Renderer } from '../../media/pdf/Renderer';
import { openFootage, openPicture } from '../../media/pictures/decoding';
import type { Picture } from '../../media/pictures/Picture';
import type { Workspace } from '../session';
import { storeCopy } from './storeCopy';

/** The field that a file is for. */
export interface Destination {
  workspace: Workspace;
  scope: string;
  kind: AttachmentKind;
  label: string;
}

/** A camera that is told to stop at the limit runs a few frames over it. */
const GRACE_SECONDS = 1;

const unreadable = (name: string) => (cause: unknown) => {
  if (cause instanceof Refusal) throw cause;
  return refuse(`“${name}” is damaged, or in a form that this device cannot open.`);
};

async function copiesOf({ workspace, scope }: Destination, picture: Picture) {
  try {
    const view = await storeCopy(workspace, scope, picture, COPIES.view);
    const thumbnail = await storeCopy(workspace, scope, picture, COPIES.thumbnail);
    return { view, thumbnail, ...sizeWithin(picture, COPIES.full.side) };
  } finally {
    picture.close();
  }
}

async function previewOf(to: Destination, { name, file }: PickedFile, type: FileType) {
  if (isImage(type)) return copiesOf(to, await openPicture(file, type).catch(unreadable(name)));
  if (!isVideo(type)) return {};

  const { seconds, poster, close } = await openFootage(file).catch(unreadable(name));
  try {
    if (seconds > LIMITS.videoSeconds + GRACE_SECONDS) {
      const limit = `${LIMITS.videoSeconds / 60} minutes`;
      refuse(`“${name}” runs for ${lengthText(seconds)}. A video can be up to ${limit} long.`);
    }
    const copies = await copiesOf(to, await poster().catch(unreadable(name)));
    return { ...copies, seconds: Math.min(Number(seconds.toFixed(1)), LIMITS.videoSeconds) };
  } finally {
    close();
  }
}

/** From here the attachment's files outlast a restart, for as long as anything names them. */
export async function hold({ workspace, scope, label }: Destination, attachment: Attachment) {
  const { id, kind, name, thumbnail = null } = attachment;
  const caption = label.toLowerCase().includes(kind) ? label : `${label} ${kind}`;
  await workspace.transfers.hold({
    ...{ id, scope, kind, thumbnail },
    label: kind === 'document' ? name : caption,
    files: filesOf(attachment),
  });
  return attachment;
}

/** Checks a file and stores it with its copies. What it throws names the cause. */
export async function attach(
  to: Destination,
  picked: PickedFile,
  pdfs: Pick<Renderer, 'countPages'>,
) {
  const { account, services, transfers } = to.workspace;
  const type = await checkFile(picked, to.kind);
  if (type === 'application/pdf') await pdfs.countPages({ ...picked, type });
  const preview = await previewOf(to, picked, type);
  const { id, name } = account.access.get();
  return hold(to, {
    id: services.newId(),
    kind: to.kind,
    name: [...picked.name].slice(0, LIMITS.nameCharacters).join(''),
    by: { id, name },
    at: account.now(),
    original: await transfers.store(to.scope, picked.file, type),
    ...preview,
  });
}
