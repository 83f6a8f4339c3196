import { BlobFile } from '../files/BlobFile';
import type { PickedFile } from '../LocalFile';
import type { Shot } from './camera';
import { pickFiles } from './pickFiles';

const TYPES = { photo: ['image/*', '.heic', '.heif'], video: ['video/*', '.mov'] } as const;

/**
 * A phone's browser opens the camera, and a desk's the file picker. expo-image-picker would refuse
 * a HEIC here wherever the system has no name for its type.
 */
export function openCamera(kind: Shot): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = TYPES[kind][0];
  input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = Array.from(input.files ?? []);
      resolve(files.map((file) => ({ name: file.name, file: new BlobFile(file) })));
      input.remove();
    };
    input.click();
  });
}

export const openAlbum = (kind: Shot, multiple: boolean) =>
  pickFiles({ types: TYPES[kind], multiple });

/** A browser keeps nothing for a page that it has unloaded. */
export const leftInCamera = async (): Promise<PickedFile[]> => [];
