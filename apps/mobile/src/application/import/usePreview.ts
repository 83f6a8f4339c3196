import { useMemo, useState } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import { templateIdInUse } from '@emberseal/domain/forms/model';
import { inOrder } from '@emberseal/domain/sites/buildings';
import { NO_CHOICES, type Choices } from '@emberseal/reports/register/mapping/model';
import type { Way } from '@emberseal/reports/register/notation';
import type { Extent, Register } from '@emberseal/reports/register/Register';

import { useFormLibrary, useFormsOnOffer } from '../forms/library';
import { useRows } from '../rows';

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

/** What importing a register would do, kept up to date with the manager's choices and the site. */
export function usePreview(siteId: string, opened: Register) {
  const [register, setRegister] = useState(opened);
  const [formId, setFormId] = useState<string>();
  const [given, setGiven] = useState(NO_CHOICES);
  const templates = useTemplatesOnOffer();
  const site = useSiteAsItIs(siteId);
  const template = useMemo(
    () =>
      site &&
      templates &&
      (templates.find((one) => one.formId === formId) ??
        register.likeliestForm(templates, site.items)),
    [site, templates, formId, register],
  );
  const onlyBuilding = site?.buildings.length === 1 ? site.buildings[0]?.id : undefined;
  const choices = useMemo(() => ({ buildingId: onlyBuilding, ...given }), [onlyBuilding, given]);
  const preview = useMemo(
    () => site && template && register.preview({ ...site, template }, choices),
    [site, template, register, choices],
  );
  if (!preview || !templates) return templates?.length === 0 ? 'noForms' : 'loading';

  const choose = (change: Partial<Choices>) => setGiven({ ...given, ...change });
  return {
    register,
    templates,
    preview,
    choices,
    /** Columns that read two ways, until each has its answer. */
    unanswered: preview.rows.columns.filter(
      ({ column, notation }) => notation?.doubt && !given.ways.has(column.name),
    ),
    choose,
    setFormId,
    setExtent: (change: Partial<Extent>) => setRegister(register.with(change)),
    setWay: (column: string, way: Way) => choose({ ways: new Map(given.ways).set(column, way) }),
    setTerm: (key: string, choice: string) =>
      choose({ terms: new Map(given.terms).set(key, choice) }),
    setTarget(column: string, targetId: string) {
      // The latest choice comes last, and so takes a field from any column that had it.
      const others = [...given.targets].filter(([name]) => name !== column);
      choose({ targets: new Map(others).set(column, targetId) });
    },
  };
}

export type Previewing = Exclude<ReturnType<typeof usePreview>, string>;
