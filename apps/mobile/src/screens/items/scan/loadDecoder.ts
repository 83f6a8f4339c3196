/** Phones read codes with the system's own decoder. */
export async function loadDecoder(): Promise<void> {}
