import { useState } from 'react';

import type { Attachment, AttachmentKind } from '@emberseal/domain/media/model';
import { isPhoto, type Photo } from '@emberseal/domain/media/pictures';

import { PermissionDenied, type Shot } from '../../application/media/capture';
import { useAttaching } from '../../application/media/useAttaching';
import { messageOf, notifyError } from '../notices';
import { AddTile } from './AddTile';
import { Markup } from './Markup';
import { PermissionSheet } from './PermissionSheet';
import { useCapture } from './useCapture';

type Props = Readonly<{
  scope: string;
  kind: AttachmentKind;
  label: string;
  slot?: string;
  room: number;
  onAdd: (added: Attachment[]) => unknown;
  onReplace: (attachment: Attachment) => unknown;
}>;

const SHOTS = {
  photo: { icon: 'camera-outline', words: 'Take photo' },
  video: { icon: 'video-outline', words: 'Record video' },
} as const;

/** The ways to add to a field. A photo is attached, and so safe, before it opens in Markup. */
export function AddAttachment({ onAdd, onReplace, ...field }: Props) {
  const { scope, kind, label, room } = field;
  const capture = useCapture();
  const [fresh, setFresh] = useState<Photo>();
  const [denied, setDenied] = useState<PermissionDenied>();
  const { host, progress, addFrom, choose, cancel } = useAttaching({
    ...field,
    onRefused: (problems) => notifyError(problems.map(messageOf).join('\n')),
    async onAdded(added) {
      await onAdd(added);
      if (kind === 'photo' && added.length === 1) setFresh(added.find(isPhoto));
    },
  });

  async function shoot(shot: Shot) {
    try {
      await addFrom(() => capture.open(shot));
    } catch (error) {
      if (!(error instanceof PermissionDenied)) throw error;
      setDenied(error);
    } finally {
      // Markup stays up behind the camera, because iOS opens nothing while a view is closing.
      setFresh((now) => (now === fresh ? undefined : now));
    }
  }

  const named = (words: string) => ({ words, 'aria-label': `${words}: ${label}` });
  const ways =
    kind === 'document' ? (
      <AddTile wide icon="paperclip" {...named('Add document')} onPress={choose} />
    ) : (
      <AddTile
        icon={SHOTS[kind].icon}
        {...named(SHOTS[kind].words)}
        onPress={() => shoot(kind)}
        other={{
          label: `Choose ${kind}: ${label}`,
          icon: 'image-multiple-outline',
          onPress: choose,
        }}
      />
    );

  return (
    <>
      {progress ? (
        <AddTile
          key="progress"
          wide={kind === 'document'}
          {...named('Cancel adding')}
          words={
            progress.total > 1 ? `${progress.done + 1} of ${progress.total} · Cancel` : 'Cancel'
          }
          onPress={cancel}
        />
      ) : (
        room > 0 && ways
      )}
      {fresh && (
        <Markup
          {...{ scope, label }}
          photo={fresh}
          onChange={onReplace}
          onAnother={room > 0 ? () => shoot('photo') : undefined}
          onClose={() => setFresh(undefined)}
        />
      )}
      {denied && <PermissionSheet denied={denied} onClose={() => setDenied(undefined)} />}
      {capture.viewfinder}
      {host}
    </>
  );
}
