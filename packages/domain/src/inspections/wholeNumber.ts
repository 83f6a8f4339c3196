import { figure } from '../text/counting';

/** What is wrong with a typed number of days, months or per cent, or null. */
export function wholeNumberProblem(typed: string, least: number, most: number): string | null {
  const fine = /^\s*\d+\s*$/.test(typed) && Number(typed) >= least && Number(typed) <= most;
  return fine ? null : `Give a whole number from ${least} to ${figure(most)}.`;
}
