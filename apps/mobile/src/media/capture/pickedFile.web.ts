import { BlobFile } from '../files/BlobFile';
import type { PickedFile } from '../LocalFile';
import type { PickerAsset } from './pickedFile';

export const pickedFile = ({ name, uri, file = new Blob() }: PickerAsset): PickedFile => ({
  name,
  file: new BlobFile(file, uri),
});
