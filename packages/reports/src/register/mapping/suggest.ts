import type { Template } from '@emberseal/domain/forms/model';
import type { Item } from '@emberseal/domain/items/model';
import type { Steps } from '@emberseal/domain/lists/steps';

import { plainHeading, topicOf } from '../headings';
import { cellAt, type Column, type Table } from '../model';
import { SHEET_COLUMN } from '../table';
import { standardLevel } from './levels';
import type { Choices } from './model';
import { SKIP, targetsFor, type Target } from './targets';

/** Heads the column that is added to rows downloaded for mending. */
export const PROBLEM_HEADING = 'What to mend';

const FORM_HEADING = 'Form';
const OWN_HEADINGS = ['Number', FORM_HEADING, 'Work', 'Stage', 'Synced'];

/** A register that Emberseal exported. Its values need no interpreting. */
export const isOwnRegister = ({ columns }: Table) =>
  OWN_HEADINGS.every((heading) => columns.some(({ name }) => name === heading));

function topicFor(target: Target): string | undefined {
  if (target.kind === 'notes') return undefined;
  if (target.kind !== 'field') return target.kind;
  const { field, within } = target;
  if (within) return undefined;
  return field.meaning ?? (field.mark === 'location' ? field.mark : topicOf(field.label)?.topic);
}

function topicIn({ name, values }: Column) {
  const floorTabs = name === SHEET_COLUMN && values.some((tab) => standardLevel(`${tab}`));
  return floorTabs ? { topic: 'level', rank: 99 } : topicOf(name);
}

/** Every likely pairing, the surest first: chosen, the very heading, the label, another name. */
function pairings(table: Table, targets: readonly Target[], chosen: Choices['targets']) {
  const own = isOwnRegister(table);
  const settled = new Map([[PROBLEM_HEADING, SKIP.id]]);
  if (own) settled.set(FORM_HEADING, 'form');
  const described = targets.map((target) => ({
    target,
    plain: target.kind === 'field' && plainHeading(target.field.label),
    topic: topicFor(target),
  }));
  return table.columns
    .flatMap((column) => {
      const [heading, about] = [plainHeading(column.name), topicIn(column)];
      const choice = chosen.get(column.name) ?? settled.get(column.name);
      const recency = [...chosen.keys()].indexOf(column.name) + 1;
      return described.flatMap(({ target, plain, topic }) => {
        const pairing = (doubt: number) => [{ column, target, doubt }];
        if (choice) return choice === target.id ? pairing(-recency) : [];
        if (column.name.toLowerCase() === target.label.toLowerCase()) return pairing(1);
        if (own) return [];
        if (heading && heading === plain) return pairing(2);
        return about && about.topic === topic ? pairing(3 + about.rank) : [];
      });
    })
    .sort((a, b) => a.doubt - b.doubt);
}

const takesMany = ({ kind }: Target) => kind === 'notes' || kind === 'skip';

/** A column that fits nowhere is kept in the notes, unless it is our own export's bookkeeping. */
export function matchColumns(table: Table, targets: readonly Target[], chosen: Choices['targets']) {
  const matched = new Map<Column, Target>();
  const taken = new Set<Target>();
  for (const { column, target } of pairings(table, targets, chosen)) {
    if (matched.has(column) || taken.has(target)) continue;
    matched.set(column, target);
    if (!takesMany(target)) taken.add(target);
  }
  const rest = isOwnRegister(table) ? SKIP : targets.find(({ kind }) => kind === 'notes');
  return table.columns.map((column) => ({ column, target: matched.get(column) ?? rest ?? SKIP }));
}

/** Most registers are of penetration seals. */
const USUAL_FORM = 'penetration-seal';

/**
 * The form that the register names, or else the one with a place for most of its columns. A tie
 * goes to the form that the site's items use most, and then to the usual one.
 */
export function* likeliestForm(
  table: Table,
  templates: readonly Template[],
  items: readonly Item[],
): Steps<Template | undefined> {
  const names = table.columns.find(({ name }) => name === FORM_HEADING);
  const named = names && templates.find(({ name }) => name === cellAt(names, 0));
  if (named) return named;
  const scored = [];
  for (const template of templates) {
    const matches = matchColumns(table, targetsFor(template, table.columns), new Map());
    const fit = matches.filter(({ target }) => !takesMany(target)).length;
    const uses = items.filter((item) => !item.deleted && item.current?.formId === template.formId);
    scored.push({
      template,
      fit,
      uses: uses.length,
      usual: template.formId === USUAL_FORM ? 1 : 0,
    });
    yield;
  }
  scored.sort((a, b) => b.fit - a.fit || b.uses - a.uses || b.usual - a.usual);
  return scored[0]?.template;
}
