import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { sizeWithin } from '@emberseal/domain/media/scaling';
import type { Size } from '@emberseal/domain/plans/model';

/** Stands in for the phone's codecs. A "JPEG" holds a scene in words, and a blank holds none. */
type Scene = Size & { shows: string };

const JPEG = [0xff, 0xd8, 0xff];

export function inCache(bytes: Iterable<number>): string {
  const file = new File(Paths.cache, randomUUID());
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

export const jpegOf = ({ width, height, shows }: Scene) =>
  Uint8Array.of(...JPEG, ...new TextEncoder().encode(JSON.stringify({ width, height, shows })));

export const sceneIn = (jpeg: Uint8Array): Scene =>
  JSON.parse(String.fromCharCode(...jpeg.subarray(JPEG.length)));

export const decoded = (scene: Scene) => ({
  ...scene,
  release() {},
  saveAsync: async () => ({ uri: inCache(jpegOf(scene)) }),
});

export async function loadAsync({ uri }: { uri: string }, { maxWidth }: { maxWidth: number }) {
  const scene = sceneIn(await new File(uri).bytes());
  return decoded({ ...scene, ...sizeWithin(scene, maxWidth) });
}

export const manipulate = (scene: Scene): object => ({
  resize: (size: Size) => manipulate({ ...scene, ...size }),
  renderAsync: async () => decoded(scene),
  release() {},
});
