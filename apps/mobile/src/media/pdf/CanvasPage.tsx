'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

import { Draughtsman } from './Draughtsman';
import type { Bridge, Job } from './jobs';

type Props = Bridge & Readonly<{ job: Job; dom?: DOMProps }>;

/** The one home of pdf.js: part of the page in a browser, and an unseen web view on a phone. */
export default function CanvasPage({ job, dom: _dom, ...bridge }: Props) {
  const [draughtsman] = useState(() => new Draughtsman());
  const start = useEffectEvent(() => void draughtsman.take(job, bridge));
  useEffect(() => start(), [job.id]);
  useEffect(() => () => draughtsman.close(), [draughtsman]);
  return null;
}
