import { LIMITS } from '../limits';
import type { Attachment, FileRef } from '../media/model';
import { briefText, everyAnswerOf, type Answer } from './answers';
import { everyFieldOf } from './fields';
import type { FieldType, Mark, Questions, Values } from './model';
import { attachmentsOf } from './values';

export interface Digest {
  location: string;
  summary: string;
  /** Thumbnails. */
  before: FileRef | null;
  after: FileRef | null;
  failing: boolean;
}

const WORDED: readonly FieldType[] = ['text', 'number', 'select', 'multiSelect', 'yesNo', 'system'];
const UNMARKED_ANSWERS = 3;

function lineOf(answers: readonly Answer[]): string {
  // Not a Set: Chromium would keep every record's texts in its table of strings.
  const texts = answers.map(briefText).filter((text, place, all) => all.indexOf(text) === place);
  return [...texts.join(' · ').replace(/\s+/g, ' ')].slice(0, LIMITS.nameCharacters).join('');
}

const uses = (form: Questions, mark: Mark) =>
  everyFieldOf(form).some((field) => field.mark === mark);

const marked = (answers: readonly Answer[], mark: Mark) =>
  answers.filter(({ field }) => field.mark === mark);

const photosIn = (answers: readonly Answer[]) =>
  answers.flatMap(({ field, value }) => (field.type === 'photo' ? attachmentsOf(value) : []));

/** The pair that lists, Review and reports show. An unmarked form uses its first two photos. */
function beforeAndAfter(
  form: Questions,
  values: Values,
  answers = everyAnswerOf(form, values),
): { before?: Attachment; after?: Attachment } {
  const [before, after] =
    uses(form, 'before') || uses(form, 'after')
      ? [photosIn(marked(answers, 'before'))[0], photosIn(marked(answers, 'after'))[0]]
      : photosIn(answers);
  return { before, after };
}

/** Every photo with the label of its field, that pair first. */
export function labelledPhotos(form: Questions, values: Values) {
  const answers = everyAnswerOf(form, values);
  const pair = Object.values(beforeAndAfter(form, values, answers));
  return answers
    .flatMap((answer) => photosIn([answer]).map((photo) => ({ label: answer.label, photo })))
    .sort((a, b) => Number(pair.includes(b.photo)) - Number(pair.includes(a.photo)));
}

const thumbnailOf = (photo?: Attachment) =>
  photo?.thumbnail ?? photo?.view ?? photo?.original ?? null;

export function digestOf(form: Questions, values: Values): Digest {
  const answers = everyAnswerOf(form, values);
  const { before, after } = beforeAndAfter(form, values, answers);
  const summary = uses(form, 'summary')
    ? marked(answers, 'summary')
    : answers
        .filter(({ field }) => !field.mark && WORDED.includes(field.type))
        .slice(0, UNMARKED_ANSWERS);
  return {
    location: lineOf(marked(answers, 'location')),
    summary: lineOf(summary),
    before: thumbnailOf(before),
    after: thumbnailOf(after),
    failing: answers.some(({ failing }) => failing),
  };
}
