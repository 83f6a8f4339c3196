import { cachedFile } from '../files/diskFile';
import type { PickedFile } from '../LocalFile';

export interface PickerAsset {
  name: string;
  uri: string;
  /** Set in a browser. */
  file?: Blob;
}

export const pickedFile = ({ name, uri }: PickerAsset): PickedFile => ({
  name,
  file: cachedFile(uri),
});
