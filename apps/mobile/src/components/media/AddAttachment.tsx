import { useImperativeHandle, useState, type Ref } from 'react';

import type { Attachment, AttachmentKind } from '@emberseal/domain/media/model';
import { isPhoto, type Photo } from '@emberseal/domain/media/pictures';

import { PermissionDenied, type Shot } from '../../application/media/capture';
import { useAttaching } from '../../application/media/useAttaching';
import { messageOf, notifyError } from '../notices';
import { AddTile } from './AddTile';
import { Markup } from './Markup';
import { PermissionSheet } from './PermissionSheet';
import { useCapture } from './useCapture';

/** Opens a field's camera. `onBack` is called as the camera closes. */
export type Shutter = (onBack: () => void) => unknown;

/** Lets one field's Markup lead straight to the camera of the next. */
export type Relay = Readonly<{
  shutterRef?: Ref<Shutter>;
  next?: Readonly<{ label: string; shutter: Shutter }>;
}>;

type Props = Relay &
  Readonly<{
    scope: string;
    kind: AttachmentKind;
    label: string;
    slot?: string;
    room: number;
    /** The field already holds something, so adding is the lesser job. */
    compact: boolean;
    onAdd: (added: Attachment[]) => unknown;
    onReplace: (attachment: Attachment) => unknown;
  }>;

const SHOTS = {
  photo: { icon: 'camera-outline', words: 'Take photo' },
  video: { icon: 'video-outline', words: 'Record video' },
} as const;

/** The ways to add to a field. A photo is attached, and so safe, before it opens in Markup. */
export function AddAttachment({ compact, shutterRef, next, onAdd, onReplace, ...field }: Props) {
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

  async function shoot(shot: Shot, onBack?: () => void) {
    try {
      await addFrom(() => capture.open(shot).finally(onBack));
    } catch (error) {
      if (!(error instanceof PermissionDenied)) throw error;
      setDenied(error);
    } finally {
      // Markup stays up behind the camera, because iOS opens nothing while a view is closing.
      setFresh((now) => (now === fresh ? undefined : now));
    }
  }

  useImperativeHandle(shutterRef, () => (onBack) => shoot('photo', onBack));

  const closeMarkup = () => setFresh(undefined);
  const named = (words: string) => ({ words, 'aria-label': `${words}: ${label}` });
  const ways =
    kind === 'document' ? (
      <AddTile wide icon="paperclip" {...named('Add document')} onPress={choose} />
    ) : (
      <AddTile
        compact={compact}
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
          next={next && { label: `Next: ${next.label}`, onPress: () => next.shutter(closeMarkup) }}
          onClose={closeMarkup}
        />
      )}
      {denied && <PermissionSheet denied={denied} onClose={() => setDenied(undefined)} />}
      {capture.viewfinder}
      {host}
    </>
  );
}
