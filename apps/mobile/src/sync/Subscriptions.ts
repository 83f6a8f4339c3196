import type { Unsubscribe } from '../db/Observable';

/** What a background job listens to between its start and its stop. */
export class Subscriptions {
  private readonly stops: Unsubscribe[] = [];

  get active(): boolean {
    return this.stops.length > 0;
  }

  add(...stops: Unsubscribe[]): void {
    this.stops.push(...stops);
  }

  every(milliseconds: number, work: () => void): void {
    const timer = setInterval(work, milliseconds);
    this.add(() => clearInterval(timer));
  }

  end(): void {
    for (const stop of this.stops.splice(0)) stop();
  }
}
