import { amountText } from '../forms/numbers';
import { sumOf } from '../lists/sumOf';
import { fold } from '../search/matching';
import type { Facts } from './facts';
import type { ScopeRow } from './model';

/** A warning, false for a comparison that found nothing, or undefined where a value is missing. */
type Finding = string | false | undefined;

export interface Comparison {
  warnings: string[];
  /** How many things could be compared. With none, nothing was checked. */
  compared: number;
}

const mm = (size: number) => amountText(Number(size.toFixed(1)), 'mm');

function listed(what: string, name: string | undefined, names: readonly string[]): Finding {
  if (name === undefined || names.length === 0) return undefined;
  const found = names.some((one) => fold(one.trim()) === fold(name.trim()));
  return !found && `${what} “${name}” is outside the tested scope.`;
}

function atMost(what: string, size?: number, most?: number): Finding {
  if (size === undefined || most === undefined) return undefined;
  return size > most && `${what} of ${mm(size)} is over the tested ${mm(most)}.`;
}

function atLeast(what: string, size?: number, least?: number): Finding {
  if (size === undefined || least === undefined) return undefined;
  return size < least && `${what} of ${mm(size)} is under the tested ${mm(least)}.`;
}

function lasts(what: string, needed?: number, tested?: number): Finding {
  if (needed === undefined || tested === undefined) return undefined;
  return tested < needed && `${what} is tested to ${tested} minutes, and ${needed} are required.`;
}

/** An opening of the other shape must fit inside the one that was tested. */
function openingFindings({ width, height, diameter }: Facts, row: ScopeRow): Finding[] {
  const { maxWidth, maxHeight, maxDiameter } = row;
  const sides = [maxWidth, maxHeight].filter((side) => side !== undefined);
  const across =
    width === undefined && height === undefined ? undefined : Math.hypot(width ?? 0, height ?? 0);
  return [
    atMost('Opening width', width, maxWidth),
    atMost('Opening height', height, maxHeight),
    atMost(
      'Opening diameter',
      diameter,
      maxDiameter ?? (sides.length ? Math.min(...sides) : undefined),
    ),
    atMost('Opening diagonal', across, sides.length ? undefined : maxDiameter),
  ];
}

function compareWithRow(facts: Facts, row: ScopeRow): Comparison {
  const { service, serviceSize, rating } = facts;
  const findings = [
    ...facts.substrates.map((substrate) => listed('Substrate', substrate, row.substrates)),
    listed('Orientation', facts.orientation, row.orientations),
    atLeast('Substrate thickness', facts.thickness, row.minThickness),
    row.noServices && service
      ? 'This system was tested with no services through it.'
      : listed('Service', service, row.services),
    listed('Insulation', facts.insulation, row.insulations),
    atLeast(`${service ?? 'Service'} size`, serviceSize, row.minSize),
    atMost(`${service ?? 'Service'} size`, serviceSize, row.maxSize),
    ...openingFindings(facts, row),
    atMost('A gap', facts.gap, row.maxGap),
    lasts('Integrity (E)', rating?.integrity, row.integrity),
    lasts('Insulation (I)', rating?.insulation, row.insulation),
  ].filter((finding) => finding !== undefined);
  return { warnings: findings.filter((finding) => finding !== false), compared: findings.length };
}

export const byCloseness = (a: Comparison, b: Comparison) =>
  a.warnings.length - b.warnings.length || b.compared - a.compared;

/** Each service must fit one whole row. Where none does, the closest row says what is wrong. */
export function compareWithScope(
  services: readonly Facts[],
  scope: readonly ScopeRow[],
): Comparison {
  const closest = services.flatMap((facts) =>
    scope
      .map((row) => compareWithRow(facts, row))
      .sort(byCloseness)
      .slice(0, 1),
  );
  return {
    warnings: [...new Set(closest.flatMap(({ warnings }) => warnings))],
    compared: sumOf(closest, ({ compared }) => compared),
  };
}
