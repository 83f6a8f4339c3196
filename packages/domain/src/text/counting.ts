/** 1240 reads "1,240" on every device, whatever its language. */
export function figure(value: number): string {
  return String(value).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1 item", "1,240 items". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${figure(count)} ${count === 1 ? one : many}`;
}

const encoder = new TextEncoder();
const BEYOND_ASCII = /[\u0080-\uffff]/;

export const utf8Of = (text: string) => encoder.encode(text);

/** Most text needs no buffer, and thousands of those make garbage collection slow. */
export function byteLength(text: string): number {
  return BEYOND_ASCII.test(text) ? utf8Of(text).length : text.length;
}
