import type { Page } from '@playwright/test';

import { sealPhoto } from './media';

/** A headless browser has no prompt to refuse, so its refusal is played here, once. */
export const denyCameraOnce = (page: Page) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      Reflect.deleteProperty(navigator.mediaDevices, 'getUserMedia');
      throw new DOMException('Permission denied', 'NotAllowedError');
    };
  });

/** Until the page is reloaded or the camera is denied, it sees a seal. */
export async function pointCameraAtSeal(page: Page): Promise<void> {
  const { buffer } = await sealPhoto({ size: { width: 480, height: 360 } });
  await page.evaluate(
    async (bytes) => {
      const scene = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const { width, height } = scene;
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        const stream = canvas.captureStream();
        canvas.getContext('2d')?.drawImage(scene, 0, 0);
        return stream;
      };
    },
    [...buffer],
  );
}
