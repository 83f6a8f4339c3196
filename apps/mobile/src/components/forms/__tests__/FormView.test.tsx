import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import type { Field, Questions, Values } from '@emberseal/domain/forms/model';

import { field, formWith } from '../../../../../../test/support/forms';
import type { FormLibrary } from '../../../application/forms/library';
import { Button } from '../../Button';
import * as Frame from '../../Field';
import { FormView } from '../FormView';
import { useAnswers } from '../useAnswers';

const NOW = Date.UTC(2027, 0, 8, 9);
let ids = 0;
const library: FormLibrary = {
  listOptions: () => undefined,
  systems: [],
  myName: 'Test inspector',
  now: () => NOW,
  today: () => '2027-01-08',
  newId: () => `row${++ids}`,
};

function Form({
  form,
  onSubmit,
}: Readonly<{ form: Questions; onSubmit: (values: Values) => Promise<void> }>) {
  const answers = useAnswers({ form, initialValues: {}, onSubmit });
  return (
    <>
      <FormView answers={answers} library={library} scope="site" />
      <Button label="Submit" onPress={answers.submit} />
    </>
  );
}

async function renderForm(...fields: Field[]) {
  const onSubmit = jest.fn(async (_: Values) => {});
  await render(<Form form={formWith(...fields)} onSubmit={onSubmit} />);
  return onSubmit;
}

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('a keystroke in a form of 200 fields redraws only that field and what depends on it', async () => {
  const drawn = jest.spyOn(Frame, 'Field');
  const fields = Array.from({ length: 199 }, (_, index) =>
    field(`f${index}`, index % 2 ? 'yesNo' : 'text', { required: true }),
  );
  await renderForm(
    ...fields,
    field('why', 'text', { showIf: [{ field: 'f100', test: 'answered', values: [] }] }),
  );
  async function redrawnBy(text: string) {
    drawn.mockClear();
    await type('f100', text);
    return drawn.mock.calls.map(([{ label }]) => label);
  }

  expect(await redrawnBy('R')).toEqual(['f100', 'why']);
  expect(await redrawnBy('Ri')).toEqual(['f100']);
  await fireEvent.press(screen.getByText('Submit'));
  expect(await redrawnBy('Ris')).toEqual(['f100']);
  drawn.mockRestore();
});

test('a long form mounts ten fields at a time, from the top', async () => {
  const drawn = jest.spyOn(Frame, 'Field');
  const sections = ['a', 'b', 'c', 'd', 'e'].map((key) => ({
    key,
    title: key,
    fields: Array.from({ length: 5 }, (_, index) => field(key + index, 'text')),
  }));
  const turns: string[] = [];
  function noteTurn() {
    const labels = drawn.mock.calls.splice(0).map(([{ label }]) => label);
    if (labels.length > 0) turns.push(`${labels[0]} to ${labels.at(-1)}`);
  }
  await render(
    <Profiler id="form" onRender={noteTurn}>
      <Form form={{ sections }} onSubmit={async () => {}} />
    </Profiler>,
  );
  expect(turns).toEqual(['a0 to b4', 'c0 to d4', 'e0 to e4']);
  drawn.mockRestore();
});

test('1,5 is submitted as 1.5, and 0 and No as answers, under labels with dots and brackets', async () => {
  const onSubmit = await renderForm(
    field('gap', 'number', { label: '1.2 Seal depth', required: true }),
    field('size', 'number', { label: 'Size [mm]', required: true }),
    field('tight', 'yesNo', { label: 'Ref. no.', required: true }),
  );
  await type('1.2 Seal depth', '1,');
  expect(screen.getByLabelText('1.2 Seal depth')).toHaveDisplayValue('1,');
  await type('1.2 Seal depth', '1,5');
  await press('Submit');
  expect(screen.getByText('Type a number.')).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();

  await type('Size [mm]', '0');
  await fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  await press('Submit');
  expect(onSubmit).toHaveBeenCalledWith({ gap: 1.5, size: 0, tight: false });
});

test('a required group offers its first row, with defaults, and a common size is one tap', async () => {
  const fields = [
    field('Size', 'number', { unit: 'mm', common: [15, 22] }),
    field('Quantity', 'number', { default: 1 }),
  ];
  const onSubmit = await renderForm(field('Service', 'group', { required: true, fields }));
  await press('22 mm for Size');
  await press('Submit');
  expect(onSubmit).toHaveBeenCalledWith({
    Service: [{ id: expect.any(String), values: { Size: 22, Quantity: 1 } }],
  });
});

test('a signature drawn on the phone’s canvas keeps the signer’s name and the time', async () => {
  const onSubmit = await renderForm(field('Signed', 'signature'));
  await press('Signed: Tap to sign');
  await press('Use signature');
  expect(screen.getByText('Sign in the box first')).toBeOnTheScreen();

  const [canvas] = screen.container.queryAll((element) => element.type === 'SignatureCanvas');
  await fireEvent(canvas!, 'getData', '[{"points":[{"x":10,"y":10},{"x":50,"y":20}]}]');
  await press('Use signature');
  await press('Submit');
  expect(onSubmit).toHaveBeenCalledWith({
    Signed: { name: 'Test inspector', at: NOW, path: 'M4 4L4 4 44 14', width: 48, height: 18 },
  });
});
