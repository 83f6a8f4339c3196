/** The list with one member at another position. A position past either end means that end. */
export function moved<T>(list: readonly T[], from: number, to: number): T[] {
  const result = [...list];
  result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
  return result;
}
