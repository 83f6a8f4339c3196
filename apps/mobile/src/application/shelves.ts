import type { Shelf } from '../db/Shelf';
import { useWorkspace } from './session';

export type { Shelf };

/** Things kept only on this device, for this user. Follow its contents with `useFollowed`. */
export function useShelf<T extends { id: string }>(name: string): Shelf<T> {
  return useWorkspace().store.work.shelf<T>(name);
}
