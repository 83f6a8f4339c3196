import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '../LocalFile';
import { pickedFile } from './pickedFile';

type Options = Readonly<{ types: readonly string[]; multiple?: boolean }>;

/** Opens the system's file picker, which needs no permission. Release each file once it is read. */
export async function pickFiles({ types, multiple }: Options): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: [...types], multiple, base64: false });
  return assets?.map(pickedFile) ?? [];
}
