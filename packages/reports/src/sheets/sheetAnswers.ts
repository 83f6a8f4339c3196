import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { briefText, type Answer, type AnsweredSection } from '@emberseal/domain/forms/answers';
import type { Signature } from '@emberseal/domain/forms/model';
import { attachmentsOf, signatureOf } from '@emberseal/domain/forms/values';

import { heading, paragraph } from '../pdf/blocks';
import { inked, INKS, TYPE } from '../pdf/look';
import type { Pages } from '../pdf/Pages';
import { quiet, Table, toned, type Cell, type Inset } from '../pdf/Table';

const SIGNATURE_HEIGHT = 33;
const LONG_CHARACTERS = 240;
const SECTION_GAP = 6;
const SECTION_LEAST = 40;

const isWritten = ({ field }: Answer) => field.type !== 'photo';
const isLong = ({ field, text }: Answer) => field.type === 'text' && text.length > LONG_CHARACTERS;

function signatureCell({ doc }: Pages, { path, width, height }: Signature): Inset {
  return {
    height: SIGNATURE_HEIGHT,
    draw(left, top, room) {
      const scale = Math.min(room / width, SIGNATURE_HEIGHT / height);
      doc.save().rect(left, top, room, SIGNATURE_HEIGHT).clip().translate(left, top).scale(scale);
      doc
        .lineWidth(0.9 / scale)
        .lineCap('round')
        .lineJoin('round');
      doc.path(path).stroke(INKS.text).restore();
    },
  };
}

function textOf({ text, value, failing }: Answer): Cell {
  const files = attachmentsOf(value);
  if (files.length > 0) return files.map(({ name }) => name);
  return failing ? toned('bad', text) : text;
}

function addAnswer(pages: Pages, table: Table, answer: Answer): void {
  const signature = signatureOf(answer.value);
  if (signature) {
    table.row(
      [quiet(answer.label), signature.name, dateTimeText(signature.at)],
      signatureCell(pages, signature),
    );
  } else if (answer.field.type === 'group') {
    answer.rows.forEach((row, index) => addRow(pages, table, `${answer.label} ${index + 1}`, row));
  } else {
    table.row(quiet(answer.label), textOf(answer));
  }
}

/** A row of a repeating group is named by its first answer, where that is a choice. */
function addRow(pages: Pages, table: Table, title: string, answers: readonly Answer[]): void {
  const [first] = answers;
  const naming = first?.field.type === 'select' && !first.failing ? first : undefined;
  table.row(title, naming && briefText(naming));
  for (const answer of answers) {
    if (answer !== naming && isWritten(answer)) addAnswer(pages, table, answer);
  }
}

export function drawAnswers(pages: Pages, sections: readonly AnsweredSection[], width: number) {
  const table = new Table(pages, [{ share: 44 }, { share: 56 }], { width, padding: 1.6 });
  for (const { title, answers } of sections) {
    if (!answers.some(isWritten)) continue;
    pages.need(SECTION_LEAST);
    paragraph(pages, title, inked(TYPE.strong, 'accent'), width);
    for (const answer of answers.filter(isWritten)) {
      addAnswer(pages, table, isLong(answer) ? { ...answer, text: 'See below' } : answer);
    }
    pages.y += SECTION_GAP;
  }
}

/** Those that would run for pages in a narrow column get the whole width. */
export function drawLongAnswers(pages: Pages, sections: readonly AnsweredSection[]): void {
  for (const { label, text } of sections.flatMap(({ answers }) => answers).filter(isLong)) {
    heading(pages, label);
    paragraph(pages, text, TYPE.body);
  }
}
