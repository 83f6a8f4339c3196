import { SHARED } from '@emberseal/domain/commands/collections';
import { WIRE_FORMAT } from '@emberseal/domain/sync/wire';

import type { Watchable } from '../../db/Observable';
import { DRAFTS_SHELF, KEPT_FORMS_SHELF, type Workspace } from '../../sync/Workspace';
import type { KeptForm } from '../keptForms';
import { typingShelf } from '../record/typing';
import type { QueuedWork } from './queuedWork';

const REASON = 'This cannot be saved until your administrator gives you write access again.';

// Every sync badge follows this list, and must not be redrawn by each keystroke.
const NONE: QueuedWork[] = [];

type Typed = Pick<KeptForm, 'id' | 'siteId' | 'title' | 'touchedAt'> & {
  shelf: string;
  payload: Record<string, unknown>;
};

/** A site that is absent may only be on its way: a check-in names them all before any downloads. */
function isWithdrawn({ account, store, transfers }: Workspace, scope: string): boolean {
  if (store.view.summary(scope).get()) return transfers.uploader.lacksAccess({ scope });
  const reachable = store.scopes();
  const checkedIn = account.session.get().lastSyncAt !== null && reachable.includes(SHARED);
  return checkedIn && !reachable.includes(scope);
}

/** Typing is wrapped as a command, which is never sent, so that it is read and exported as one. */
function workOf(workspace: Workspace, typed: Typed): QueuedWork[] {
  const { id, siteId: scope, touchedAt: at, shelf, payload } = typed;
  if (!at || !isWithdrawn(workspace, scope)) return [];
  const files = workspace.transfers.unsentIn(scope, JSON.stringify(payload));
  return [
    {
      id: `${shelf}/${id}`,
      scope,
      site: workspace.store.view.summary(scope).get()?.site.name ?? '',
      title: `${typed.title} · Not saved`,
      refusal: REASON,
      commands: [{ id, format: WIRE_FORMAT, type: 'unsaved', scope, at, payload, files }],
      shelf,
    },
  ];
}

/** Unsaved records, issues and notes on sites where this user may no longer write. */
export function strandedTyping(workspace: Workspace): Watchable<QueuedWork[]> {
  const { account, store } = workspace;
  const records = typingShelf(workspace);
  const forms = store.work.shelf<KeptForm<Typed['payload']>>(KEPT_FORMS_SHELF);
  const typed = (): Typed[] => [
    ...records.get().map(({ number, place, recordId, templateId, edits, ...typing }) => ({
      ...typing,
      shelf: DRAFTS_SHELF,
      title: number ?? 'New record',
      payload: { number, ...place, recordId, templateId, edits },
    })),
    // `basis` and `showing` are the saved answers that a form began from, which nobody typed.
    ...forms.get().map(({ values: { basis, showing, ...payload }, ...form }) => ({
      ...form,
      shelf: KEPT_FORMS_SHELF,
      payload,
    })),
  ];
  return {
    get() {
      const stranded = typed().flatMap((one) => workOf(workspace, one));
      return stranded.length > 0 ? stranded : NONE;
    },
    subscribe(listener) {
      const sources = [records, forms, store.view.summaries, account.session];
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}
