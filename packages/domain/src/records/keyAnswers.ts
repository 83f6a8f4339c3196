import { answersOf, briefText, type Answer } from '../forms/answers';
import { isFileType } from '../forms/fields';
import type { Meaning, Template, Values } from '../forms/model';
import { figure } from '../text/counting';

export type KeyAnswer = Pick<Answer, 'label' | 'text' | 'failing'>;

const MOST_ON_AN_UNTAGGED_FORM = 5;

/** A count of one goes without saying, and an insulation of "None" needs its label. */
function inBrief(answer: Answer): Answer {
  if (answer.field.type !== 'group') return answer;
  const rows = answer.rows.map((row) =>
    row
      .filter(({ field }) => row.length === 1 || !isFileType(field.type))
      .filter(({ field, value }) => row.length === 1 || value !== 1 || field.default !== 1)
      .map((one) =>
        one.field.meaning === 'insulation' ? `${one.label}: ${one.text}` : briefText(one),
      )
      .join(', '),
  );
  return { ...answer, text: rows.join('; ') };
}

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
  return chosen.length
    ? [...new Set(chosen)].map(inBrief)
    : answers.slice(0, MOST_ON_AN_UNTAGGED_FORM);
}
