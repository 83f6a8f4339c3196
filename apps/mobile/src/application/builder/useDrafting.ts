import { dequal } from 'dequal';
import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Payload } from '@emberseal/domain/commands/registry';

import { stoppedPublishes } from '../../sync/BuilderDrafts';
import { useWorkspace } from '../session';
import { useFollowed } from '../watching';
import { readDraft, useOpenDrafts, type Design, type Draft, type DraftKind } from './drafts';
import { firstStep, redone, stepTo, undone, type Steps } from './steps';

export type Drafting<K extends DraftKind> = NonNullable<ReturnType<typeof useDrafting<K>>>;

/** Edits the user's draft, or else what is published. Null where there is neither. */
export function useDrafting<K extends DraftKind>(kind: K, id: string, published?: Draft<K> | null) {
  const { builderDrafts, store } = useWorkspace();
  const [taken, setTaken] = useState<Steps<Draft<K>>>();
  const [fault, setFault] = useState<Error>();
  const drafts = useOpenDrafts(kind);
  const json = taken ? undefined : drafts.get(id);
  const start = useMemo(() => (json ? readDraft<K>(json) : published), [json, published]);
  const steps = taken ?? (start && firstStep(start));
  const [stopped] = stoppedPublishes(useFollowed(store.outbox), kind, id);
  const differs = ({ design }: Draft<K>) => !dequal(design, published?.design);
  useEffect(
    () => builderDrafts.onReplaced(kind, id, () => setTaken(undefined)),
    [builderDrafts, kind, id],
  );

  function take(next: Steps<Draft<K>>) {
    setTaken(next);
    builderDrafts
      .save(kind, id, differs(next.present) ? next.present : null)
      .then(() => setFault(undefined), setFault);
  }

  /** Name the `box` for a keystroke, so that Undo takes back the whole run of typing. */
  const edit = useLatestCallback((work: (design: Design<K>) => Design<K>, box?: string) => {
    if (!steps) return;
    const design = work(steps.present.design);
    if (!dequal(design, steps.present.design))
      take(stepTo(steps, { ...steps.present, design }, box));
  });

  if (!steps) return null;
  return {
    ...steps.present,
    kind,
    id,
    published,
    changed: differs(steps.present),
    kept: drafts.has(id),
    /** Why the last change is not on the device. */
    fault,
    refusal: stopped?.refusal,
    edit,
    saveAgain: () => take(steps),
    undo: { disabled: steps.past.length === 0, onPress: () => take(undone(steps)) },
    redo: { disabled: steps.future.length === 0, onPress: () => take(redone(steps)) },
    discard: () => builderDrafts.discard(kind, id),
    publish: (payload: Payload<`${K}.publish`>) => builderDrafts.publish(kind, id, payload),
  };
}
