import { answersOf, type Answer } from '../forms/answers';
import { isFileType } from '../forms/fields';
import type { Meaning, Template, Values } from '../forms/model';
import { figure } from '../text/counting';

export type KeyAnswer = Pick<Answer, 'label' | 'text' | 'failing'>;

const MOST_ON_AN_UNTAGGED_FORM = 5;

/** The few answers that a reviewer weighs first: what failed, then what the seal depends on. */
export function keyAnswers(template: Template, values: Values): KeyAnswer[] {
  const answers = answersOf(template, values)
    .flatMap((section) => section.answers)
    .filter(({ field }) => !isFileType(field.type) && field.mark !== 'location');
  const [substrate, thickness, rating, width, height, diameter, gap] = (
    ['substrate', 'thickness', 'rating', 'width', 'height', 'diameter', 'gap'] satisfies Meaning[]
  ).map((meaning) => answers.find(({ field }) => field.meaning === meaning));

  const sameUnit = typeof width?.value === 'number' && width.field.unit === height?.field.unit;
  const across = sameUnit ? figure(Number(width.value)) : width?.text;
  const chosen = [
    ...answers.filter(({ failing }) => failing),
    substrate && thickness
      ? { ...substrate, text: `${substrate.text}, ${thickness.text}` }
      : substrate,
    rating,
    width && height && { ...width, label: 'Opening', text: `${across} × ${height.text}` },
    diameter,
    gap,
    ...answers.filter(
      ({ field }) =>
        field.type === 'group' ||
        field.type === 'system' ||
        (field.mark === 'summary' && !field.meaning),
    ),
  ].filter((answer) => answer !== undefined);
  return chosen.length ? [...new Set(chosen)] : answers.slice(0, MOST_ON_AN_UNTAGGED_FORM);
}
