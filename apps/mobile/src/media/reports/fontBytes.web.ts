import { Asset } from 'expo-asset';

/** The service worker holds the app's fonts, so this needs no network. */
export async function fontBytes(font: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(font).uri);
  return new Uint8Array(await response.arrayBuffer());
}
