import { KEPT_FORMS_SHELF } from '../sync/Workspace';
import type { Typing } from './record/typing';
import { useShelf } from './shelves';
import { useFollowed } from './watching';

/** What has been put into an issue or a note, until it is saved or discarded. */
export interface KeptForm<Values = unknown> extends Pick<Typing, 'touchedAt' | 'open'> {
  id: string;
  siteId: string;
  title: string;
  /** The route that shows it. */
  place: readonly [name: string, params?: object];
  values: Values;
}

export const useKeptForms = <Values>() => useShelf<KeptForm<Values>>(KEPT_FORMS_SHELF);

/** Those that hold something. Only a killed app or a closed tab leaves one behind. */
export const useUnfinishedForms = () =>
  useFollowed(useKeptForms()).filter(({ touchedAt }) => touchedAt);
