export function sumOf<T>(list: readonly T[], amountOf: (member: T) => number): number {
  return list.reduce((total, member) => total + amountOf(member), 0);
}

export const sum = (amounts: readonly number[]) => sumOf(amounts, (amount) => amount);
