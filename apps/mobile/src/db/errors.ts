export class NotSaved extends Error {
  constructor(cause: unknown) {
    super(
      'Not saved: this device’s storage is full or out of reach. Free up space and try again.',
      {
        cause,
      },
    );
  }
}

/** Unsent work could not be read back. It is never taken for empty, and never written over. */
export class Unreadable extends Error {
  constructor(cause: unknown) {
    super('Emberseal could not read what is stored on this device.', { cause });
  }
}

export class NewerStore extends Error {
  constructor() {
    super('The data on this device was saved by a newer version of Emberseal.');
  }
}

/** The user signed out, or another tab took over, while this work was under way. */
export class StoreClosed extends Error {
  constructor() {
    super('Not saved: Emberseal is no longer open here.');
  }
}
