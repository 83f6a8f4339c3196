import { startTransition, useMemo, useRef, useState } from 'react';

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

function useWithin(opened: Register, extent: Extent): Register {
  const steps = useMemo(() => opened.with(extent), [opened, extent]);
  return useWorkedOut(steps) ?? opened;
}

type Given = Choices & { formId?: string };
type Asked = Readonly<{ register: Register; choices: Given }>;

function* previewing(asked: Asked, site: Omit<Destination, 'template'>, templates: Template[]) {
  const { register, choices } = asked;
  const template =
    templates.find((one) => one.formId === choices.formId) ??
    (yield* register.likeliestForm(templates, site.items));
  return template && { asked, preview: yield* register.preview({ ...site, template }, choices) };
}

/** What importing a register would do, kept up to date with the manager's choices and the site. */
export function usePreview(siteId: string, opened: Register) {
  const [extent, setExtent] = useState(opened.extent);
  const [given, setGiven] = useState<Given>(NO_CHOICES);
  const latest = useRef(given);
  const templates = useTemplatesOnOffer();
  const site = useSiteAsItIs(siteId);
  const register = useWithin(opened, extent);
  const onlyBuilding = site?.buildings.length === 1 ? site.buildings[0]?.id : undefined;
  const choices = useMemo(() => ({ buildingId: onlyBuilding, ...given }), [onlyBuilding, given]);
  const asked = useMemo(() => ({ register, choices }), [register, choices]);
  const answer = useWorkedOut(
    useMemo(
      () => site && templates && previewing(asked, site, templates),
      [asked, site, templates],
    ),
  );
  if (!answer || !templates) return templates?.length === 0 ? 'noForms' : 'loading';

  const { preview } = answer;
  // Each choice redraws the whole page, which is too much to do within the tap.
  function revise(changeTo: (earlier: Given) => Partial<Given>) {
    latest.current = { ...latest.current, ...changeTo(latest.current) };
    startTransition(() => setGiven(latest.current));
  }
  return {
    register,
    extent,
    templates,
    preview,
    /** The preview is of earlier choices, and must not be imported. */
    behind: answer.asked !== asked || register.extent !== extent,
    /** For a tap: whether a choice has been made that has yet to be drawn. */
    isOvertaken: () => latest.current !== given,
    choices,
    /** Columns that read two ways, until each has its answer. */
    unanswered: preview.rows.columns.filter(
      ({ column, notation }) => notation?.doubt && !given.ways.has(column.name),
    ),
    choose: (change: Partial<Choices>) => revise(() => change),
    setFormId: (formId: string) => revise(() => ({ formId })),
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
