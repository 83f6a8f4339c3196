import { field, formWith, photoNamed } from '../../../../../test/support/forms';
import type { Template } from '../../forms/model';
import { WIRE_FORMAT, type Command } from '../../sync/wire';
import { contentLines, idNamedBy } from '../content';

const photo = photoNamed('gap');
const template: Template = {
  ...formWith(field('f1', 'number', { label: 'Seal depth', unit: 'mm' })),
  id: 'seal_1',
  formId: 'seal',
  version: 1,
  by: photo.by,
  at: 0,
};

function refused(type: string, payload: object): Command {
  return { id: 'refused', format: WIRE_FORMAT, type, scope: 'site', at: 0, payload, files: [] };
}

const told = (command: Command, form: Template | null = null) =>
  contentLines(command, form).map(({ label, text }) => `${label}: ${text}`);

test('a refused record shows each answer, under its form’s label where there is one', () => {
  const typed = {
    f1: 100,
    hasServices: true,
    bothFaces: false,
    materials: ['Batt', 'Mastic'],
    notes: null,
  };
  const edits = Object.entries(typed).map(([key, value]) => ({ field: key, value, seen: null }));
  const command = refused('record.edit', { itemId: 'seal', recordId: 'one', submit: true, edits });
  const others = [
    'Has services: Yes',
    'Both faces: No',
    'Materials: Batt, Mastic',
    'Notes: Cleared',
  ];

  expect(told(command, template)).toEqual(['Seal depth: 100 mm', ...others]);
  expect(told(command)).toEqual(['F1: 100', ...others]);
});

test('a refused issue shows what was typed and photographed, and none of its ids', () => {
  const assignee = { id: 'ann', name: 'Test ann' };
  const values = { title: 'Gap', remedy: '', assignee, dueDate: '2027-02-07', photos: [photo] };
  const command = refused('issue.raise', { issueId: 'gap', itemId: null, values });

  expect(told(command)).toEqual([
    'Title: Gap',
    'Assignee: Test ann',
    'Due date: 7 Feb 2027',
    'Photos: gap.jpg',
  ]);
  expect(contentLines(command, null).flatMap(({ attachments }) => attachments)).toEqual([photo]);
  expect(idNamedBy(command, 'itemId')).toBeUndefined();
});

test('a refused result gives its verdict in words, and leads back to its item', () => {
  const command = refused('result.give', {
    itemId: 'seal',
    page: 0,
    verdict: 'not_accessible',
    seenFails: ['old'],
  });
  expect(told(command)).toEqual(['Verdict: Not accessible']);
  expect(idNamedBy(command, 'itemId')).toBe('seal');
});
