// The font library makes its decoders as it loads, so this module must load before it does.
import './widenTextDecoder';

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled font is copied out of the app's package, with no network, so that it can be read. */
export async function fontBytes(font: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
