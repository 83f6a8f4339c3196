export type { PickedFile } from '../../media/LocalFile';
export { pickFiles } from '../../media/capture/pickFiles';
