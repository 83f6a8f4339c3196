import { dequal } from 'dequal';

import { SHARED } from '@emberseal/domain/commands/collections';
import { templateIdInUse } from '@emberseal/domain/forms/model';
import { trimmedValues } from '@emberseal/domain/forms/values';
import type { Item } from '@emberseal/domain/items/model';
import { withEdits } from '@emberseal/domain/merge/cells';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { isLocked } from '@emberseal/domain/records/rules';
import { inOrder } from '@emberseal/domain/sites/buildings';

import type { Workspace } from '../../sync/Workspace';
import { Editing } from './Editing';
import { loadRow } from './loadRow';
import { isMine, lastFormId } from './sameAsLast';
import { draftInspections, typingShelf, type NewPlace, type Typing } from './typing';

export type RecordRequest = Readonly<{
  siteId: string;
  itemId: string;
  /** The item's current record, if left out. */
  recordId?: string;
  /** Without one, only a draft or unsaved typing opens as a form. */
  intent?: Typing['kind'];
  formId?: string;
  place?: NewPlace;
  /** The item to copy from. */
  sameAs?: string;
  inspectionId?: string;
}>;

export type Opening = Editing | 'chooseForm' | 'read';

export const isEditable = (record: ItemRecord) => !isLocked(record) && !record.deleted;

export async function templateInUse(workspace: Workspace, formId: string | undefined) {
  const form = await loadRow(workspace, SHARED, 'forms', formId);
  return form && !form.retired
    ? loadRow(workspace, SHARED, 'templates', templateIdInUse(form))
    : null;
}

/** Typing is removed only after its command is stored, so a crash between the two leaves both. */
async function unsavedTyping(
  workspace: Workspace,
  { siteId, itemId }: RecordRequest,
  item: Item | null,
) {
  const shelf = typingShelf(workspace);
  await shelf.settled();
  const typing = shelf.find(itemId);
  const current = typing && (await loadRow(workspace, siteId, 'records', item?.current?.recordId));
  if (!current || (typing.kind !== 'edit' && typing.recordId === current.id)) return typing;
  if (dequal(current.values, trimmedValues(withEdits(current.values, typing.edits)))) {
    await shelf.remove(itemId);
    return undefined;
  }
  return typing.kind === 'new'
    ? { ...typing, kind: 'edit' as const, recordId: current.id }
    : typing;
}

/** A record with no plan to say where it is starts in the site's building, if there is only one. */
async function startingPlace({ store }: Workspace, { siteId, place }: RecordRequest) {
  if (!place || place.pin || place.buildingId) return place;
  const [only, another] = inOrder(await store.view.rows(siteId, 'buildings').load());
  return only && !another ? { ...place, buildingId: only.id } : place;
}

async function startNew(workspace: Workspace, request: RecordRequest): Promise<Opening> {
  const { siteId, itemId: id, inspectionId } = request;
  const source = await loadRow(workspace, siteId, 'items', request.sameAs);
  const formId =
    request.formId ?? source?.current?.formId ?? (await lastFormId(workspace, request));
  const template = await templateInUse(workspace, formId);
  if (!template) return 'chooseForm';
  const typing: Typing = {
    id,
    siteId,
    kind: 'new',
    recordId: null,
    templateId: template.id,
    edits: [],
    place: await startingPlace(workspace, request),
    inspectionId,
  };
  const editing = await Editing.of(workspace, typing, template, source);
  if (source) editing.copy();
  else editing.layOut({});
  return editing;
}

async function startOn(workspace: Workspace, request: RecordRequest, item: Item): Promise<Opening> {
  const { siteId, intent, recordId = item.current?.recordId ?? null } = request;
  const inspectionId =
    request.inspectionId ?? draftInspections(workspace).find(recordId ?? '')?.inspectionId;
  const record = await loadRow(workspace, siteId, 'records', recordId);
  const change = record && isEditable(record) ? 'edit' : 'correction';
  const kind = intent === 'work' ? intent : change;
  const wanted = kind === intent || (kind === 'edit' && record?.status === 'draft');
  if (!wanted || item.deleted) return 'read';

  const template =
    kind === 'work'
      ? await templateInUse(workspace, request.formId)
      : await loadRow(workspace, SHARED, 'templates', record?.templateId);
  if (!template) return kind === 'work' ? 'chooseForm' : 'read';
  const { id, number } = item;
  const onOwnDraft = kind === 'edit' && record?.status === 'draft' && isMine(workspace, item);
  const typing: Typing = {
    id,
    siteId,
    kind,
    recordId,
    templateId: template.id,
    edits: [],
    number,
    inspectionId,
    onOwnDraft,
  };
  const editing = await Editing.of(workspace, typing, template);
  if (kind === 'work') editing.copy();
  return editing;
}

/** Decides how a record opens for someone who may write. Unsaved typing always comes first. */
export async function openRecord(workspace: Workspace, request: RecordRequest): Promise<Opening> {
  const { siteId, itemId, recordId, intent } = request;
  const item = await loadRow(workspace, siteId, 'items', itemId);
  const typing = await unsavedTyping(workspace, request, item);
  if (typing) {
    const template = await loadRow(workspace, SHARED, 'templates', typing.templateId);
    const readingAnother = !intent && recordId && recordId !== typing.recordId;
    return template && !readingAnother ? Editing.of(workspace, typing, template) : 'read';
  }
  if (item) return startOn(workspace, request, item);
  return intent === 'new' ? startNew(workspace, request) : 'read';
}
