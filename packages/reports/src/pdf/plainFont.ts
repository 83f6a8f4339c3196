const TABLE_COUNT = 4;
const DIRECTORY = 12;
const ENTRY_BYTES = 16;
const SHAPING_TABLES = ['GSUB', 'GPOS'];

/**
 * A copy of a TrueType font whose shaping tables are renamed, and so ignored. Inter's would print
 * "2x3" and "->" as other characters, and applying them takes two fifths of a report's time.
 */
export function plainFont(font: Uint8Array): Uint8Array {
  const copy = new Uint8Array(font);
  const tables = new DataView(copy.buffer).getUint16(TABLE_COUNT);
  for (let table = 0; table < tables; table++) {
    const tag = copy.subarray(DIRECTORY + table * ENTRY_BYTES).subarray(0, 4);
    if (SHAPING_TABLES.includes(String.fromCharCode(...tag))) tag.reverse();
  }
  return copy;
}
