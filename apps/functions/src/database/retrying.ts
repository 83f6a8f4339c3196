import type { Backend } from '../Backend';
import { Contended } from './Database';

const MOST_ATTEMPTS = 30;

/** Runs work that reads and then commits, again from the start whenever it loses a race. */
export async function retrying<T>(backend: Backend, work: () => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof Contended) || attempt === MOST_ATTEMPTS) throw error;
      await backend.backOff(attempt);
    }
  }
}
