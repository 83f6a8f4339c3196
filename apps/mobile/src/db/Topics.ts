import type { Unsubscribe } from './Observable';

/** Who is listening to what, and the answers that hold until their topic next changes. */
export class Topics {
  private readonly listeners = new Map<string, Set<() => void>>();
  private readonly answers = new Map<string, Map<string, unknown>>();

  subscribe(topic: string, listener: () => void): Unsubscribe {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(topic);
    };
  }

  remember<T>(topic: string, question: string, answer: () => T): T {
    const answers = this.answers.get(topic) ?? new Map<string, unknown>();
    const known = (answers.get(question) as T | undefined) ?? answer();
    this.answers.set(topic, answers.set(question, known));
    return known;
  }

  heard(): string[] {
    return [...this.listeners.keys()];
  }

  isHeardUnder(prefix: string): boolean {
    return this.heard().some((topic) => topic.startsWith(prefix));
  }

  under(prefix: string): string[] {
    return [...this.heard(), ...this.answers.keys()].filter((topic) => topic.startsWith(prefix));
  }

  announce(topics: Iterable<string>): void {
    const due = new Set<() => void>();
    for (const topic of topics) {
      this.answers.delete(topic);
      for (const listener of this.listeners.get(topic) ?? []) due.add(listener);
    }
    for (const listener of due) listener();
  }
}
