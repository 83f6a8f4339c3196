import { shareFile, type SharedFile } from '../../media/files/shareFile';

export type { SharedFile };

/** Opens the share sheet on a phone, and downloads in a browser. */
export const useShareFile = () => shareFile;
