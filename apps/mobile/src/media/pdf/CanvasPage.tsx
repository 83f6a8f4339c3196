'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

import { CanvasJobs } from './CanvasJobs';
import type { Bridge, Job } from './jobs';

type Props = Bridge & Readonly<{ job: Job; dom?: DOMProps }>;

/** The one home of pdf.js: part of the page in a browser, and an unseen web view on a phone. */
export default function CanvasPage({ job, dom: _dom, ...bridge }: Props) {
  const [jobs] = useState(() => new CanvasJobs());
  const start = useEffectEvent(() => void jobs.take(job, bridge));
  useEffect(() => start(), [job.id]);
  useEffect(() => () => jobs.close(), [jobs]);
  return null;
}
