import { eventHash } from './hashing';
import type { ChainHead, HistoryEvent } from './model';

export interface Break {
  message: string;
  /** The place in the chain, from 1, where the fault lies in an event. */
  position?: number;
  /** No download that is still under way could explain it. */
  certain?: boolean;
}

export const eventName = ({ position, title }: HistoryEvent) => `Event ${position}, “${title}”,`;

const missing = (position: number) => ({ position, message: `Event ${position} is missing.` });

function linkBreak(event: HistoryEvent, position: number, previous: string): Break | null {
  if (event.position > position) return missing(position);
  const intact = eventHash(event) === event.hash && event.position === position;
  const follows = event.previous === previous;
  if (intact && follows) return null;
  const altered = follows ? 'has been altered' : 'is out of order or has been altered';
  const fault = intact ? 'does not follow from the event before it' : altered;
  return { position, certain: true, message: `${eventName(event)} ${fault}.` };
}

/** Checks any subject's events, oldest first, against each other and the head on its row. */
export function chainBreak(events: readonly HistoryEvent[], head?: ChainHead): Break | null {
  let previous = '';
  for (const [index, event] of events.entries()) {
    const broken = linkBreak(event, index + 1, previous);
    if (broken) return broken;
    previous = event.hash;
  }
  const { length = 0, hash = '' } = head ?? {};
  if (length > events.length) return missing(events.length + 1);
  const extra = events[length];
  if (extra) {
    return {
      position: extra.position,
      message: `${eventName(extra)} lies past the end of the chain.`,
    };
  }
  if (hash === previous) return null;
  return { position: length, message: `Event ${length} does not match the stored fingerprint.` };
}
