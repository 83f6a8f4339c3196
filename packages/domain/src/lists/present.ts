export type Absent = false | '' | null | undefined;

/** For a list whose members are written as `condition && member`. */
export const present = <T>(list: readonly (T | Absent)[]) =>
  list.filter((member): member is T => Boolean(member));
