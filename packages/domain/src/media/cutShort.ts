const PNG_END = [0x49, 0x45, 0x4e, 0x44];
const JPEG_END = [0xff, 0xd9];
const JPEG_SCAN = 0xda;

function holdsAfter(bytes: Uint8Array, start: number, mark: readonly number[]): boolean {
  for (let at = bytes.length - mark.length; at >= start; at--) {
    if (bytes[at] === mark[0] && mark.every((byte, next) => bytes[at + next] === byte)) return true;
  }
  return false;
}

/** Where a JPEG's headers end. They may hold a thumbnail, which has an end marker of its own. */
function jpegScanStart(view: DataView): number {
  let at = 2;
  while (at + 4 <= view.byteLength && view.getUint8(at) === 0xff) {
    const marker = view.getUint8(at + 1);
    if (marker === JPEG_SCAN) break;
    at += marker === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  return at;
}

/** Browsers draw half a downloaded image without complaint, which would make half a plan. */
export function isCutShort(bytes: Uint8Array, type: string): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (type === 'image/png') return !holdsAfter(bytes, 0, PNG_END);
  if (type === 'image/jpeg') return !holdsAfter(bytes, jpegScanStart(view), JPEG_END);
  return type === 'image/webp' && view.getUint32(4, true) + 8 > bytes.length;
}
