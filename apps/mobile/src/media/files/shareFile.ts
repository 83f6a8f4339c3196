import { File, FileMode, type Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MINUTE } from '@emberseal/domain/calendar/dates';
import { chunksOf, type Content } from '@emberseal/domain/media/chunks';
import { safeFileName } from '@emberseal/domain/media/safeFileName';

import { sharedCopies } from './caches';
import { erase } from './diskFile';

export interface SharedFile {
  /** With its extension. Anything that a file system would misread is taken out. */
  name: string;
  type: string;
  content: Content;
}

/** The receiving app may read a file well after the share sheet has closed. */
const KEPT_MS = 60 * MINUTE;

function sharingFolder(): Directory {
  const folder = sharedCopies();
  folder.create({ idempotent: true });
  for (const old of folder.list()) {
    if (old instanceof File && (old.lastModified ?? 0) < Date.now() - KEPT_MS) old.delete();
  }
  return folder;
}

/** Through a handle, because on iOS `File.write` appends by a call that crashes on a full disk. */
async function fill(file: File, content: Content): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    for await (const chunk of chunksOf(content)) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

/** Writes the file a chunk at a time, and opens the system's share sheet on it. */
export async function shareFile({ name, type, content }: SharedFile): Promise<void> {
  const file = new File(sharingFolder(), safeFileName(name));
  file.create({ overwrite: true });
  try {
    await fill(file, content);
  } catch (error) {
    erase(file);
    throw error;
  }
  await shareAsync(file.uri, { mimeType: type, dialogTitle: file.name });
}
