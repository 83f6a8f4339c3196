/** Minutes of resistance to flame (E) and to heat (I). */
export interface Rating {
  integrity: number;
  insulation: number;
}

/** Reads "E 60", "EI 120", "E30/I15" and "FD30S". A bare "60" could mean either, so is not read. */
export function readRating(text: string): Rating | undefined {
  const parts = /^(EI|E|FD)(\d+)S?(?:\/?E?I(\d+))?$/.exec(text.replace(/\s/g, '').toUpperCase());
  if (!parts) return undefined;
  const [, kind, minutes, insulation = kind === 'EI' ? minutes : 0] = parts;
  return { integrity: Number(minutes), insulation: Number(insulation) };
}
