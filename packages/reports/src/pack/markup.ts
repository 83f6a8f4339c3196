import escapeHtml from 'escape-html';

import { mapping, type Steps } from '@emberseal/domain/lists/steps';

import { INKS, TINTS, type Tone } from '../pdf/look';

export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | false | null | undefined | readonly Part[];

function textOf(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return escapeHtml(part);
  return part instanceof Markup ? part.text : part.map(textOf).join('');
}

/** HTML in which every string that is put in is escaped. */
export const markup = (fixed: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(fixed.map((text, index) => text + textOf(parts[index])).join(''));

export const hrefOf = (path: string) => path.split('/').map(encodeURIComponent).join('/');

export const fileLink = (path: string) =>
  markup`<a href="${hrefOf(path)}">${path.slice(path.lastIndexOf('/') + 1)}</a>`;

export const list = (lines: readonly Part[]) =>
  markup`<ul>${lines.map((line) => markup`<li>${line}</li>`)}</ul>`;

export function* table(
  headers: readonly string[],
  rows: readonly (readonly Part[])[],
): Steps<Markup> {
  const head = headers.map((header) => markup`<th scope="col">${header}</th>`);
  const body = yield* mapping(
    rows,
    (row) => markup`<tr>${row.map((cell) => markup`<td>${cell}</td>`)}</tr>\n`,
  );
  return markup`<div class="wide"><table><thead><tr>${head}</tr></thead>${body}</table></div>`;
}

const tones = Object.keys(TINTS) as Tone[];

export const STYLE = new Markup(`
body { margin: 0 auto; max-width: 64rem; padding: 2rem 1rem; color: ${INKS.text};
  font: 16px/1.45 Inter, system-ui, sans-serif; overflow-wrap: break-word }
header { display: flex; gap: 1rem; align-items: center; padding-bottom: 1rem; font-weight: 600;
  border-bottom: 2px solid ${INKS.accent} }
header img { max-height: 3rem; max-width: 12rem }
h1 { margin: 1.5rem 0 1rem; font-size: 2rem }
h2 { margin: 2.25rem 0 .5rem; font-size: 1.2rem }
a { color: ${INKS.accent} }
dl { display: grid; grid-template-columns: minmax(6rem, 14rem) minmax(0, 1fr); gap: .4rem 1rem }
dt, p { color: ${INKS.muted} }
dd { margin: 0 }
ul { margin: 0; padding-left: 1.2rem }
td ul { padding: 0; list-style: none }
.wide { overflow-x: auto }
table { width: 100%; border-collapse: collapse; font-size: .875rem }
th { background: ${INKS.surface}; color: ${INKS.muted}; text-align: left }
th, td { padding: .5rem; vertical-align: top; border-bottom: 1px solid ${INKS.divider} }
.figures { display: flex; flex-wrap: wrap; gap: .75rem; margin: 1.5rem 0 }
.figures div, .notice { flex: 1 0 7rem; padding: .75rem 1rem; border-radius: 12px }
.figures b { display: block; font-size: 1.75rem }
.badge { padding: .15rem .6rem; border-radius: 1rem; font-weight: 600; white-space: nowrap }
${tones.map((tone) => `.${tone} { color: ${INKS[tone]}; background: ${TINTS[tone]} }`).join('\n')}
`);
