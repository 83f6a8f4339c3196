/** Phones read codes with the system's own decoder. */
export function loadDecoder(): void {}
