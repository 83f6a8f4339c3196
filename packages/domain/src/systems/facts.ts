import { everyFieldOf, fieldsOf, perForm, visibleValues } from '../forms/fields';
import type { Meaning, Questions, Values } from '../forms/model';
import { numberOf, optionsOf, rowsOf } from '../forms/values';
import { fold } from '../search/matching';
import { readRating, type Rating } from './ratings';

/** What a record says about one service and the opening that it passes through, in millimetres. */
export interface Facts {
  substrates: string[];
  orientation?: string;
  thickness?: number;
  rating?: Rating;
  width?: number;
  height?: number;
  diameter?: number;
  gap?: number;
  service?: string;
  serviceSize?: number;
  insulation?: string;
  installedOn?: string;
}

const MILLIMETRES = new Map(Object.entries({ mm: 1, cm: 10, m: 1000 }));

export const millimetresIn = (unit = '') => MILLIMETRES.get(unit.trim().toLowerCase() || 'mm');

const taggedFields = perForm((form) => everyFieldOf(form).filter(({ meaning }) => meaning));

function factsIn(form: Questions, values: Values): Facts[] {
  const tagged = (meaning: Meaning) =>
    taggedFields(form).filter((field) => field.meaning === meaning);
  const names = (meaning: Meaning) =>
    tagged(meaning)
      .flatMap(({ key }) => optionsOf(values[key]))
      .filter((name) => fold(name) !== 'unknown');
  function size(meaning: Meaning, worst = Math.max) {
    const sizes = tagged(meaning).flatMap(({ key, unit }) => {
      const amount = numberOf(values[key]);
      return amount === undefined ? [] : Number((amount * (millimetresIn(unit) ?? 1)).toFixed(3));
    });
    return sizes.length ? worst(...sizes) : undefined;
  }

  const facts: Facts = {
    substrates: names('substrate'),
    orientation: names('orientation')[0],
    thickness: size('thickness', Math.min),
    rating: readRating(names('rating')[0] ?? ''),
    width: size('width'),
    height: size('height'),
    diameter: size('diameter'),
    gap: size('gap'),
    serviceSize: size('serviceSize'),
    insulation: names('insulation')[0],
    installedOn: names('installedOn')[0],
  };
  const services = names('service');
  return services.length ? services.map((service) => ({ ...facts, service })) : [facts];
}

/** One set of facts for each service, or a single set where there is none. */
export function factsOf(form: Questions, values: Values): Facts[] {
  const visible = visibleValues(form, values);
  const rows = fieldsOf(form)
    .filter(({ fields }) => fields?.some(({ meaning }) => meaning))
    .flatMap(({ key }) => rowsOf(visible[key]));
  if (rows.length === 0) return factsIn(form, visible);
  return rows.flatMap((row) => factsIn(form, { ...visible, ...row.values }));
}
