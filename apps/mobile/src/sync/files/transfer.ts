import type { TransferOptions } from '../../media/MediaStore';
import type { Workspace } from '../Workspace';

const STALLED_MS = 60_000;

/** The system's word is not enough: sync knows whether the server really answers. */
export function isOnline({ services, scheduler }: Workspace): boolean {
  return services.connection.get() !== 'none' && scheduler.activity.get() !== 'offline';
}

/** Runs one put or get, however long it takes, and aborts it once it stops moving. */
export async function transfer<T>(
  signal: AbortSignal,
  call: (options: TransferOptions) => Promise<T>,
  onProgress?: (bytes: number) => void,
): Promise<T> {
  if (signal.aborted) throw new Error('The transfer was stopped.');
  const control = new AbortController();
  const abort = () => control.abort();
  let watchdog = setTimeout(abort, STALLED_MS);
  signal.addEventListener('abort', abort);
  try {
    return await call({
      signal: control.signal,
      onProgress(bytes) {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, STALLED_MS);
        onProgress?.(bytes);
      },
    });
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', abort);
  }
}

/** Works through a list a few at a time. After a failure it starts no more, and waits for the rest. */
export async function inLanes<T>(
  lanes: number,
  list: readonly T[],
  work: (entry: T) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const left = list.values();
  const lane = async () => {
    for (const entry of left) {
      if (errors.length === 0) await work(entry).catch((error) => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  if (errors.length) throw errors[0];
}
