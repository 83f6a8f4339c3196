const NAME_CHARACTERS = 100;

/** A name that no file system takes for a path, a device or a hidden file. */
export function safeFileName(name: string): string {
  // Android reads a file's place as a URI, and throws at brackets and carets too.
  const plain = name.replace(/[\p{Cc}\p{Cf}\\/:*?"<>|%#[\]^\s]+/gu, ' ').trim();
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,5})?$/.exec(plain) ?? [];
  const short = [...stem].slice(0, NAME_CHARACTERS).join('');
  const trimmed = short.replace(/^[. ]+|[. ]+$/g, '') || 'File';
  return trimmed.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, '$1 file') + extension;
}
