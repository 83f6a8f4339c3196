import type { ReactNode } from 'react';

import { openCamera } from '../../application/media/capture';

export type Capture = Readonly<{ open: typeof openCamera; viewfinder: ReactNode }>;

/** A phone's own camera app takes both photos and videos. */
export const useCapture = (): Capture => ({ open: openCamera, viewfinder: null });
