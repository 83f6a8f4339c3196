import { SignInRefused, TokenLost, Unreachable } from '../Server';

export const BRIEF_MS = 20_000;
/** For a batch of commands or a page of rows: megabytes, perhaps on one bar of signal. */
export const BULK_MS = 120_000;

/**
 * Gives work a deadline, and turns its failures into `Unreachable`. Portals and proxies can cause
 * any error code at all, so none of them is taken for the server's word.
 */
export async function bounded<T>(milliseconds: number, work: () => Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The server did not answer.')), milliseconds);
  });
  try {
    return await Promise.race([work(), deadline]);
  } catch (error) {
    if (error instanceof TokenLost || error instanceof SignInRefused) throw error;
    throw new Unreachable(error);
  } finally {
    clearTimeout(timer);
  }
}
