import { dequal } from 'dequal';
import { useState, type ReactNode } from 'react';

import { refuse } from '@emberseal/domain/commands/define';
import { finishedMark, MARK_LIMITS, type Mark } from '@emberseal/domain/media/marks';
import type { Photo } from '@emberseal/domain/media/pictures';

import { useFlattener } from '../../media/pictures/useFlattener';
import { useWorkspace } from '../session';
import { markUp } from './markUp';

interface Options {
  scope: string;
  label: string;
  photo: Photo;
  renderMarks(marks: readonly Mark[]): ReactNode;
}

const startOn = (photo: Photo) => {
  const all = photo.markup?.marks ?? [];
  return { photoId: photo.id, all, shown: all.length };
};

/** The marks on one photo, with undo and redo that reach back into those saved earlier. */
export function useMarkup({ scope, label, photo, renderMarks }: Options) {
  const workspace = useWorkspace();
  const [state, setState] = useState(() => startOn(photo));
  if (state.photoId !== photo.id) setState(startOn(photo));
  const { all, shown } = state;
  const marks = all.slice(0, shown);
  const layer = renderMarks(marks);
  const { flatten, stage } = useFlattener(layer);
  const changed = !dequal(marks, photo.markup?.marks ?? []);
  const to = { workspace, scope, label, kind: photo.kind };

  return {
    layer,
    stage,
    changed,
    canUndo: shown > 0,
    canRedo: shown < all.length,
    undo: () => setState({ ...state, shown: shown - 1 }),
    redo: () => setState({ ...state, shown: shown + 1 }),
    add(trail: Mark) {
      if (shown === MARK_LIMITS.marks) refuse(`A photo can have up to ${shown} marks.`);
      const mark = finishedMark(trail, photo);
      if (mark) setState({ ...state, all: [...marks, mark], shown: shown + 1 });
    },
    save: () => markUp(to, photo, marks, flatten),
  };
}
