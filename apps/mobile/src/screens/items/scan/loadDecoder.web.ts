import { Asset } from 'expo-asset';

const locateFile = () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri;

/** Points expo-camera's decoder at the bundled copy. Left alone, it would fetch one from a CDN. */
export async function loadDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile } });
}
