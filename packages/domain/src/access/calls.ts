/** Jobs that need Auth or mail, and so are functions of their own rather than commands. */
export type AccountCalls = Record<never, never>;
