import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Attachment, AttachmentKind } from '@emberseal/domain/media/model';
import { counted } from '@emberseal/domain/text/counting';

import { leftInCamera, openAlbum } from '../../media/capture/camera';
import { pickFiles } from '../../media/capture/pickFiles';
import type { PickedFile } from '../../media/LocalFile';
import { useRenderer } from '../plans/useRenderer';
import { useWorkspace } from '../session';
import { useShelf } from '../shelves';
import { useLongJob } from '../useLongJob';
import { attach } from './attach';

const DOCUMENT_TYPES = ['application/pdf', 'image/*'];
const NOTE = 'camera';

interface Options {
  scope: string;
  kind: AttachmentKind;
  label: string;
  slot?: string;
  /** How many more the field takes. */
  room: number;
  onAdded(added: Attachment[]): unknown;
  onRefused(problems: unknown[]): void;
}

/** Turns what a camera or picker gives into attachments. One bad file does not stop the others. */
export function useAttaching({ slot, room, onAdded, onRefused, ...field }: Options) {
  const workspace = useWorkspace();
  const notes = useShelf<{ id: string; slot: string }>('capture');
  const { renderer, host } = useRenderer();
  const { progress, run, stop } = useLongJob();

  async function add(picked: PickedFile[]) {
    const added: Attachment[] = [];
    const problems: unknown[] = [];
    const fitting = picked.slice(0, room);
    if (picked.length > room)
      problems.push(`There was room for only ${counted(room, field.kind)}.`);
    const cancelled = await run(async ({ signal, onProgress }) => {
      for (const [done, one] of fitting.entries()) {
        if (signal.aborted) break;
        onProgress({ done, total: fitting.length });
        await attach({ workspace, ...field }, one, renderer).then(
          (attachment) => added.push(attachment),
          (problem) => problems.push(problem),
        );
      }
      return signal.aborted;
    });
    for (const { file } of picked) file.release();
    if (cancelled) return;
    if (problems.length) onRefused(problems);
    if (added.length) await onAdded(added);
  }

  /** Android may end the app while another is in front, so the field that is waiting is noted. */
  async function addFrom(source: () => Promise<PickedFile[]>) {
    if (slot && Platform.OS === 'android') await notes.put({ id: NOTE, slot });
    await source()
      .then(add)
      .finally(() => notes.remove(NOTE));
  }

  const recover = useEffectEvent(() => {
    if (!slot || notes.find(NOTE)?.slot !== slot) return;
    addFrom(leftInCamera).catch((problem) => onRefused([problem]));
  });
  useEffect(() => recover(), [slot]);

  const { kind } = field;
  const multiple = room > 1;
  return {
    host,
    progress,
    addFrom,
    choose: () =>
      addFrom(() =>
        kind === 'document'
          ? pickFiles({ types: DOCUMENT_TYPES, multiple })
          : openAlbum(kind, multiple),
      ),
    cancel: stop,
  };
}
