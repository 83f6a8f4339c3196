import { FirebaseError } from 'firebase/app';

const POOR_SIGNAL = ['unavailable', 'unknown', 'deadline-exceeded', 'cancelled'];

/** A right that has just been withdrawn denies a request or two, until the next check-in. */
const TIMES_RUNNING = 3;

/** Tells a fault in the deployment, such as stale rules or a spent quota, from a poor signal. */
export class Faults {
  private readonly failures = new Map<string, number>();

  constructor(private readonly reportError: (error: unknown) => void) {}

  answered(request: string): void {
    this.failures.delete(request);
  }

  failed(request: string, error: unknown): void {
    if (!(error instanceof FirebaseError) || POOR_SIGNAL.includes(error.code)) return;
    const times = (this.failures.get(request) ?? 0) + 1;
    this.failures.set(request, times);
    if (times !== TIMES_RUNNING) return;
    const fault = new Error(error.message, { cause: error });
    // A crash report keeps the name and drops the message.
    fault.name = `Firestore ${error.code}`;
    this.reportError(fault);
  }
}
