import { figure } from './counting';

/** A typed number of days, months or per cent. NaN for anything else. */
export function wholeNumber(typed: string): number {
  return Number(/^\s*(\d+)\s*%?\s*$/i.exec(typed)?.[1]);
}

export function wholeNumberProblem(typed: string, least: number, most: number): string | null {
  const number = wholeNumber(typed);
  return number >= least && number <= most
    ? null
    : `Give a whole number from ${least} to ${figure(most)}.`;
}
