import { useState } from 'react';

import { codeIn } from '@emberseal/domain/items/labels';

import { useBindLabel } from '../../../application/items/labels';
import { haptic } from '../../../components/haptics';
import { messageOf, notify } from '../../../components/notices';
import { useAction } from '../../../components/useAction';
import { useGo } from '../../../navigation/useGo';

type Reading = Readonly<{ code: string; typed: boolean; refusal?: string }>;

/** The code last scanned or typed. Given an item, it binds the code to it and goes back. */
export function useLabelReading(siteId?: string, bindItemId?: string) {
  const go = useGo();
  const bindLabel = useBindLabel();
  const [reading, setReading] = useState<Reading>();

  // A camera reports the same code many times a second.
  const { run: read } = useAction(async (text: string, typed: boolean) => {
    const code = codeIn(text);
    setReading({ code, typed });
    if (!typed) haptic('tap');
    if (!code || !siteId || !bindItemId) return;
    try {
      await bindLabel(siteId, bindItemId, code);
      notify('Label bound');
      go.back();
    } catch (error) {
      setReading({ code, typed, refusal: messageOf(error) });
    }
  });

  return { reading, read, clear: () => setReading(undefined) };
}
