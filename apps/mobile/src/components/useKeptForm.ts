import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useClock } from '../application/commands';
import { useKeptForms } from '../application/keptForms';
import type { Place } from '../navigation/useGo';
import { notifyError } from './notices';
import { useForm, type FormOptions } from './useForm';

export type Keeping = Readonly<{
  id: string;
  siteId: string;
  /** How My drafts lists it, and the screen that opens it again. */
  title: string;
  place: Place;
  /** Called once it is saved or discarded. */
  onEnd?: () => void;
}>;

/** A short form that outlives the app being killed. Call `end` when its user discards it. */
export function useKeptForm<Values extends FormikValues>(
  { onEnd, ...about }: Keeping,
  options: FormOptions<Values>,
) {
  const shelf = useKeptForms<Values>();
  const { now } = useClock();
  const [left] = useState(() => shelf.find(about.id));
  const resumed = left?.touchedAt ? left.values : undefined;
  const ended = useRef(false);

  async function end() {
    ended.current = true;
    await shelf.remove(about.id).finally(onEnd);
  }

  const form = useForm({
    ...options,
    initial: resumed ?? options.initial,
    onSubmit: (values) => options.onSubmit(values).then(end),
  });
  const { values } = form;
  const dirty = form.dirty || resumed !== undefined;

  // An untouched form is kept while it is open, as Android may end the app behind the camera.
  const keep = useEffectEvent(async (open: boolean) => {
    if (ended.current) return;
    const touchedAt = dirty ? now() : undefined;
    await (open || dirty
      ? shelf.put({ ...about, values, touchedAt, open })
      : shelf.remove(about.id));
  });
  useEffect(() => void keep(true).catch(notifyError), [values]);
  useEffect(() => () => void Promise.allSettled([keep(false)]), []);

  return { ...form, dirty, end, slot: about.id };
}
