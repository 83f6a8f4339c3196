'use dom';

import { fromByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

import { bytesOf } from './canvas';
import { CanvasJobs } from './CanvasJobs';
import { imageElement } from './imageElement';
import type { Bridge, Job } from './jobs';
import type { Studio } from './Studio';
import { asBytes } from './textBridge';

type Props = Bridge<string> & Readonly<{ job: Job; dom?: DOMProps }>;

const WEB_VIEW: Studio = {
  handheld: true,
  decode: imageElement,
  addressOf: async (jpeg) => `data:${jpeg.type};base64,${fromByteArray(await bytesOf(jpeg))}`,
};

/** Where a phone runs pdf.js: an unseen web view. */
export default function CanvasPage({ job, dom: _dom, ...bridge }: Props) {
  const [jobs] = useState(() => new CanvasJobs());
  const start = useEffectEvent(() => void jobs.take(job, asBytes(bridge), WEB_VIEW));
  useEffect(() => start(), [job.id]);
  useEffect(() => () => jobs.close(), [jobs]);
  return null;
}
