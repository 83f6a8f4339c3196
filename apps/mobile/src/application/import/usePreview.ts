import { startTransition, useMemo, useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { templateIdInUse, type Template } from '@emberseal/domain/forms/model';
import { inOrder } from '@emberseal/domain/sites/buildings';
import {
  NO_CHOICES,
  type Choices,
  type Destination,
} from '@emberseal/reports/register/mapping/model';
import type { Way } from '@emberseal/reports/register/notation';
import type { Extent, Register } from '@emberseal/reports/register/Register';

import { useFormLibrary, useFormsOnOffer } from '../forms/library';
import { useRows } from '../rows';
import { useWorkedOut } from '../useWorkedOut';

function useTemplatesOnOffer() {
  const forms = useFormsOnOffer();
  const templates = useRows(SHARED, 'templates');
  return useMemo(
    () =>
      templates &&
      forms?.flatMap((form) => templates.filter(({ id }) => id === templateIdInUse(form))),
    [forms, templates],
  );
}

function useSiteAsItIs(siteId: string) {
  const { listOptions, systems } = useFormLibrary();
  const buildings = useRows(siteId, 'buildings');
  const plans = useRows(siteId, 'plans');
  const items = useRows(siteId, 'items');
  return useMemo(() => {
    if (!systems || !buildings || !plans || !items) return undefined;
    const levels = [...new Set(inOrder(plans).flatMap(({ level }) => level || []))];
    return { siteId, listOptions, systems, buildings: inOrder(buildings), levels, items };
  }, [siteId, listOptions, systems, buildings, plans, items]);
}

type Asked = Readonly<{ register: Register; formId?: string; choices: Choices }>;

function* previewing(asked: Asked, site: Omit<Destination, 'template'>, templates: Template[]) {
  const { register, formId, choices } = asked;
  const template =
    templates.find((one) => one.formId === formId) ??
    (yield* register.likeliestForm(templates, site.items));
  return template && { asked, preview: yield* register.preview({ ...site, template }, choices) };
}

/** What importing a register would do, kept up to date with the manager's choices and the site. */
export function usePreview(siteId: string, opened: Register) {
  const [extent, setExtent] = useState(opened.extent);
  const [formId, setFormId] = useState<string>();
  const [given, setGiven] = useState(NO_CHOICES);
  const templates = useTemplatesOnOffer();
  const site = useSiteAsItIs(siteId);
  const register = useWorkedOut(useMemo(() => opened.with(extent), [opened, extent])) ?? opened;
  const onlyBuilding = site?.buildings.length === 1 ? site.buildings[0]?.id : undefined;
  const choices = useMemo(() => ({ buildingId: onlyBuilding, ...given }), [onlyBuilding, given]);
  const asked = useMemo(() => ({ register, formId, choices }), [register, formId, choices]);
  const answer = useWorkedOut(
    useMemo(
      () => site && templates && previewing(asked, site, templates),
      [asked, site, templates],
    ),
  );
  if (!answer || !templates) return templates?.length === 0 ? 'noForms' : 'loading';

  const { preview } = answer;
  // Each choice redraws the whole page, which is too much to do within the tap.
  const revise = (changeTo: (earlier: Choices) => Partial<Choices>) =>
    startTransition(() => setGiven((earlier) => ({ ...earlier, ...changeTo(earlier) })));
  return {
    register,
    extent,
    templates,
    preview,
    /** The preview is of earlier choices, and must not be imported. */
    behind: answer.asked !== asked || register.extent !== extent,
    choices,
    /** Columns that read two ways, until each has its answer. */
    unanswered: preview.rows.columns.filter(
      ({ column, notation }) => notation?.doubt && !given.ways.has(column.name),
    ),
    choose: (change: Partial<Choices>) => revise(() => change),
    setFormId: (id: string) => startTransition(() => setFormId(id)),
    setExtent: (change: Partial<Extent>) => setExtent({ ...extent, ...change }),
    setWay: (column: string, way: Way) =>
      revise(({ ways }) => ({ ways: new Map(ways).set(column, way) })),
    setTerm: (key: string, choice: string) =>
      revise(({ terms }) => ({ terms: new Map(terms).set(key, choice) })),
    setTarget: (column: string, targetId: string) =>
      revise(({ targets }) => {
        // The latest choice comes last, and so takes a field from any column that had it.
        const others = [...targets].filter(([name]) => name !== column);
        return { targets: new Map(others).set(column, targetId) };
      }),
  };
}

export type Previewing = Exclude<ReturnType<typeof usePreview>, string>;
