export const periodProblem = (from?: string, until?: string) =>
  from && until && until < from ? 'This is before the first day.' : undefined;
