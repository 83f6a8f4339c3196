import { addressOf, type Collection, type Rows } from '@emberseal/domain/commands/collections';
import type { CommandType, Payload } from '@emberseal/domain/commands/registry';
import type { Attachment } from '@emberseal/domain/media/model';

import type { Handset } from './Handset';
import { PICTURE, type Typed } from './Scene';

/** What people do. Each gives the payload that the app's own screen would. */
export type Deeds = { [T in CommandType]?: (turn: Turn) => Promise<Payload<T>> };

/** The device showed nothing to do this to. */
export class NothingToChoose extends Error {}

/** One person at one site, deciding from what their own device shows. */
export class Turn {
  readonly typed: Typed[] = [];
  private readonly picks: number[];

  constructor(
    readonly handset: Handset,
    readonly scope: string,
    picks: readonly number[],
  ) {
    this.picks = [...picks];
  }

  pick<const T>(options: readonly T[]): T {
    const option = options[(this.picks.shift() ?? 0) % options.length];
    if (option === undefined) throw new NothingToChoose();
    return option;
  }

  rows<C extends Collection>(collection: C): Promise<readonly Rows[C][]> {
    const { scope } = addressOf(this.scope, [collection, '']);
    return this.handset.workspace.store.view.rows(scope, collection).load();
  }

  async any<C extends Collection>(collection: C, suits = (_: Rows[C]) => true): Promise<Rows[C]> {
    return this.pick((await this.rows(collection)).filter(suits));
  }

  newId(): string {
    return this.handset.services.newId();
  }

  nextNumber(): Promise<string> {
    return this.handset.workspace.account.nextNumber();
  }

  type(over: unknown = null): string {
    const text = `typed-${this.newId()}`;
    this.typed.push({ text, over });
    return text;
  }

  photo(): Attachment {
    const { id, name } = this.handset.person;
    return {
      id: this.newId(),
      kind: 'photo',
      name: this.type(),
      by: { id, name },
      at: 0,
      original: PICTURE,
    };
  }
}
