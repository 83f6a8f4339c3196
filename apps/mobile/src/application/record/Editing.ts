import { Mutex } from 'async-mutex';

import { localDay } from '@emberseal/domain/calendar/dates';
import type { Request } from '@emberseal/domain/commands/registry';
import { fieldsOf } from '@emberseal/domain/forms/fields';
import {
  carriedValues,
  transferredValues,
  withDefaults,
  withoutSignatures,
} from '@emberseal/domain/forms/filling/carry';
import { copiesFor, withoutCopied } from '@emberseal/domain/forms/filling/copying';
import { typedEdits, valuesToSave } from '@emberseal/domain/forms/filling/typing';
import type { Template, Values } from '@emberseal/domain/forms/model';
import { findingProblems, preparingChecks } from '@emberseal/domain/forms/validation';
import type { Item } from '@emberseal/domain/items/model';
import type { Whereabouts } from '@emberseal/domain/items/place';
import { BLANK, withEdits } from '@emberseal/domain/merge/cells';
import type { Edit, Stamped } from '@emberseal/domain/merge/model';
import type { ItemRecord } from '@emberseal/domain/records/model';

import { Observable } from '../../db/Observable';
import { inSlices } from '../../db/slices';
import type { Workspace } from '../../sync/Workspace';
import { loadAnswers, loadRow } from './loadRow';
import { lastAnswers } from './sameAsLast';
import { NOWHERE, saveRequest } from './saveRequest';
import {
  copyOf,
  draftInspections,
  baseAnswers,
  typingShelf,
  type Copy,
  type Typing,
} from './typing';

/** What the screen shows around the form. A keystroke leaves it alone. */
interface Look extends Pick<Typing, 'number' | 'copied' | 'place'> {
  template: Template;
  touched: boolean;
  /** Rises when the answers are replaced wholesale, so that the form lays itself out afresh. */
  layout: number;
  /** What "Same as last" would copy. */
  offer?: Copy;
  /** The previous record's answers, for new work. */
  earlier?: Values;
  /** Why the latest typing could not be stored. */
  failure?: unknown;
}

/** Where one item's form is open on two screens of the stack, only the later may write. */
const writers = new Map<string, Editing>();

/** One open form. Every answer goes to the drafts shelf as it is given, until it is saved. */
export class Editing {
  /** Tells this opening of the form from the next. */
  readonly key: string;
  readonly look: Observable<Look>;
  private typing: Typing;
  private base: Stamped<Values> = BLANK;
  private discarded = false;
  private numbering: Promise<string> | undefined;
  private readonly turn = new Mutex();

  private constructor(
    private readonly workspace: Workspace,
    readonly began: Typing,
    template: Template,
    /** It changes a record that was submitted before, rather than finishing one. */
    readonly wasSubmitted: boolean,
  ) {
    const { number, copied, place, touchedAt } = began;
    this.key = workspace.services.newId();
    this.typing = began;
    this.look = new Observable<Look>({
      template,
      number,
      copied,
      place,
      touched: !!touchedAt,
      layout: 0,
    });
  }

  static async of(workspace: Workspace, typing: Typing, template: Template, sameAs?: Item | null) {
    const record = await loadRow(workspace, typing.siteId, 'records', typing.recordId);
    const wasSubmitted = typing.kind === 'edit' && record?.status === 'submitted';
    const editing = new Editing(workspace, typing, template, wasSubmitted);
    editing.show(await editing.loadFor(template, sameAs));
    // Compiles the form's rules, which its first render would otherwise do in one go.
    await inSlices(findingProblems(template, editing.values));
    void inSlices(preparingChecks(template));
    return editing;
  }

  get values(): Values {
    return withEdits(this.base.values, this.typing.edits);
  }

  get superseded(): boolean {
    return writers.get(this.typing.id) !== this;
  }

  /** Marks the form as on screen, until the function that it gives is called. */
  enter(): () => void {
    writers.set(this.typing.id, this);
    this.keep({ open: true });
    return () => {
      if (this.superseded) return;
      writers.delete(this.typing.id);
      this.keep({ open: false });
    };
  }

  readonly type = (values: Values, path = this.typing.path): void => {
    this.keep({ edits: this.editsFor(values), path, touchedAt: this.workspace.account.now() });
    if (this.look.get().touched) return;
    this.show({ touched: true });
    this.number().catch((failure) => this.show({ failure }));
  };

  /** Takes in a sync, and gives the answers to show: theirs, with the typing on top. */
  follow(record: ItemRecord): Values {
    if (this.typing.kind === 'edit' && record.id === this.typing.recordId) this.base = record;
    return this.values;
  }

  /** For a new record that has no pin. */
  locate(whereabouts: Whereabouts): void {
    const place = { ...(this.typing.place ?? NOWHERE), ...whereabouts };
    this.keep({ place });
    this.show({ place });
  }

  /** Fills in what is on offer, around whatever has been typed. */
  copy(): void {
    const { template, offer } = this.look.get();
    const values = copiesFor(fieldsOf(template), this.values, offer?.values ?? {});
    this.layOut({ ...this.values, ...values }, offer && { ...offer, values });
  }

  clearCopy(): void {
    const { template, copied } = this.look.get();
    this.layOut(withoutCopied(fieldsOf(template), this.values, copied?.values ?? {}));
  }

  /** Replaces the answers, filling in defaults. It does not count as typing. */
  layOut(values: Values, copied?: Copy, look: Partial<Look> = {}): void {
    const { template, layout } = { ...this.look.get(), ...look };
    const filled = withDefaults(fieldsOf(template), values, localDay(this.workspace.account.now()));
    this.keep({ templateId: template.id, edits: this.editsFor(filled), copied });
    this.show({ ...look, copied, layout: layout + 1 });
  }

  /** The answers that would survive a change to another form. */
  valuesOn(template: Template): Values {
    const from = this.look.get().template;
    return transferredValues(from, withoutSignatures(from, this.values), template);
  }

  async changeForm(template: Template): Promise<void> {
    const { id: itemId, siteId, kind, recordId, copied } = this.typing;
    const values = this.valuesOn(template);
    if (kind === 'edit' && recordId) {
      await this.workspace.run('record.changeForm', siteId, {
        itemId,
        recordId,
        templateId: template.id,
      });
    }
    this.layOut(values, copied, await this.loadFor(template));
  }

  /** Gives the item's number. A second call finds nothing left to save. */
  save(submit: boolean, alongside: readonly Request[] = []): Promise<string> {
    return this.turn.runExclusive(async () => {
      const number = await this.number();
      const { id, siteId, kind, recordId } = this.typing;
      const shown = { values: this.values, stamps: [] };
      const edits = this.editsFor(valuesToSave(this.look.get().template, shown.values, submit));
      const was = await loadRow(this.workspace, siteId, 'records', recordId);
      if (kind !== 'edit' || edits.length > 0 || (submit && was?.status === 'draft')) {
        const { newId } = this.workspace.services;
        const request = saveRequest({ ...this.typing, number, edits }, submit, newId);
        await this.workspace.runAll([request, ...alongside]);
      }

      const item = await loadRow(this.workspace, siteId, 'items', id);
      const savedId = kind === 'edit' ? recordId : (item?.current?.recordId ?? null);
      const saved = (await loadRow(this.workspace, siteId, 'records', savedId)) ?? BLANK;
      // What was answered meanwhile, such as a photo that was still being stored, stays as typing.
      const since = typedEdits({ ...shown, stamps: saved.stamps }, this.values, []);
      this.base = saved;
      await this.keep({ kind: 'edit', recordId: savedId, edits: since, copied: undefined });
      // The record is saved by now, so a failure here must not say otherwise.
      await this.noteInspection(submit).catch(this.workspace.services.reportError);
      return number;
    });
  }

  async discard(): Promise<void> {
    this.discarded = true;
    await typingShelf(this.workspace).remove(this.typing.id);
  }

  private async noteInspection(submitted: boolean): Promise<void> {
    const { recordId: id, inspectionId } = this.typing;
    if (!id || !inspectionId) return;
    const shelf = draftInspections(this.workspace);
    await (submitted ? shelf.remove(id) : shelf.put({ id, inspectionId }));
  }

  private async loadFor(template: Template, sameAs?: Item | null): Promise<Partial<Look>> {
    const { workspace, typing } = this;
    const { siteId, kind, recordId } = typing;
    this.base = baseAnswers(kind, template, await loadRow(workspace, siteId, 'records', recordId));
    if (kind === 'new')
      return { template, offer: await lastAnswers(workspace, typing, template, sameAs) };
    const last = kind === 'work' && (await loadAnswers(workspace, siteId, recordId));
    if (!last) return { template };
    const values = carriedValues(last.template, last.values, template, { samePlan: true });
    const earlier = transferredValues(last.template, last.values, template);
    return { template, earlier, offer: copyOf('the last record', values) };
  }

  private async number(): Promise<string> {
    if (this.typing.number) return this.typing.number;
    this.numbering ??= this.workspace.account.nextNumber();
    const number = await this.numbering.finally(() => (this.numbering = undefined));
    this.keep({ number });
    this.show({ number });
    return number;
  }

  private editsFor(values: Values): Edit[] {
    return typedEdits(this.base, values, this.typing.edits);
  }

  private show(changes: Partial<Look>): void {
    this.look.set({ ...this.look.get(), ...changes });
  }

  private async keep(changes: Partial<Typing>): Promise<void> {
    this.typing = { ...this.typing, ...changes };
    const { id, edits, kind, touchedAt, open } = this.typing;
    if (this.discarded) return;
    // An untouched record is kept while it is open, as Android may end the app behind the camera.
    const worthKeeping = (edits.length > 0 && touchedAt) || (open && kind !== 'edit');
    const shelf = typingShelf(this.workspace);
    const failure = await (worthKeeping ? shelf.put(this.typing) : shelf.remove(id)).catch(
      (error: unknown) => error,
    );
    if (failure !== this.look.get().failure) this.show({ failure });
  }
}
