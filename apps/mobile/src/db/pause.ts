/** Lets taps and frames through in the middle of a long job. */
export const pause = (milliseconds = 0) =>
  new Promise<void>((resolve) => setTimeout(resolve, milliseconds));
