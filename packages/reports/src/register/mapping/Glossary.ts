import { LIMITS } from '@emberseal/domain/limits';
import { fold } from '@emberseal/domain/search/matching';

import { wordsIn } from '../headings';
import { isUnknown } from '../model';
import { LEAVE_BLANK, type Choices, type Reading } from './model';

/** A value that is not plainly one of the options. It is matched once, for all of its rows. */
export interface Term {
  key: string;
  written: string;
  /** An option, the value as written or `LEAVE_BLANK`. Undefined until somebody says. */
  choice: string | undefined;
  suggested: string | undefined;
}

export interface Vocabulary {
  id: string;
  options: readonly string[];
  /** Also takes a value as it is written. */
  open: boolean;
  suggest(written: string): string | undefined;
}

export const NAME_TOO_LONG: Reading = {
  fault: `This is over the limit of ${LIMITS.nameCharacters} characters.`,
};

/** A hyphen between letters says nothing, but level -1 is not level 1. */
export const spelling = (text: string) => fold(text).replace(/\s|[-_](?=\D)/g, '');

const stems = (text: string) => wordsIn(text).map((word) => word.replace(/s$/, ''));

/** "PVC" is a PVC pipe and "trays" a cable tray. "Batt" could be single or double, so is neither. */
export function onlyOptionWith(written: string, options: readonly string[]): string | undefined {
  if (/^n[/.]?a\.?$/i.test(written)) return options.find((one) => /^not applicable$/i.test(one));
  const words = stems(written);
  if (words.length === 0 || /[\d?]/.test(written)) return undefined;
  const same = options.find((option) => stems(option).join() === words.join());
  const holding = options.filter(
    (option) =>
      !/\d|\b(no|not|non)\b/i.test(option) && words.every((word) => stems(option).includes(word)),
  );
  return same ?? (holding.length === 1 ? holding[0] : undefined);
}

/** Reads one column's values as options, and collects those that the manager should confirm. */
export class Glossary {
  readonly terms = new Map<string, Term>();
  private readonly bySpelling: Map<string, string>;

  constructor(
    readonly vocabulary: Vocabulary,
    private readonly chosen: Choices['terms'],
  ) {
    this.bySpelling = new Map(vocabulary.options.map((option) => [spelling(option), option]));
  }

  read(written: string): Reading {
    if (written.length > LIMITS.nameCharacters) return NAME_TOO_LONG;
    const choice = this.bySpelling.get(spelling(written)) ?? this.termFor(written).choice;
    if (choice === LEAVE_BLANK) return { keep: true };
    return choice
      ? { text: choice }
      : { fault: 'This is not one of the options. Match it to one.' };
  }

  private termFor(written: string): Term {
    const { id, open, suggest } = this.vocabulary;
    const key = `${id}\n${spelling(written)}`;
    const known = this.terms.get(key);
    if (known) return known;
    const suggested = suggest(written);
    const asWritten = open ? written : undefined;
    const otherwise = isUnknown(written) ? LEAVE_BLANK : asWritten;
    const term = {
      key,
      written,
      suggested,
      choice: this.chosen.get(key) ?? suggested ?? otherwise,
    };
    this.terms.set(key, term);
    return term;
  }
}
