import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';

import { textScale } from '../../theme/textScale';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Choice } from '../Choice';
import { DateField } from '../DateField';
import { ErrorBoundary } from '../ErrorBoundary';
import { keypadFor } from '../forms/NumberAnswer';
import { SignaturePad } from '../forms/SignaturePad';
import { Menu } from '../Menu';
import { NoticeHost } from '../NoticeHost';
import { Sheet } from '../Sheet';
import * as Tappables from '../Tappable';
import { Text } from '../Text';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => jest.runOnlyPendingTimers()));

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');

it('does not redraw a control for a new handler, yet calls the new one', async () => {
  const drawn = jest.spyOn(Tappables, 'Tappable');
  const [earlier, later] = [jest.fn(), jest.fn()];
  await render(<Chip label="Wall" onPress={earlier} />);
  await screen.rerender(<Chip label="Wall" onPress={later} />);
  expect(drawn).toHaveBeenCalledTimes(1);
  await press('Wall');
  expect([earlier.mock.calls.length, later.mock.calls.length]).toEqual([0, 1]);
  drawn.mockRestore();
});

it('saves once however often Save is tapped, and says why a save failed', async () => {
  let fail = (_: Error) => {};
  const save = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  await render(
    <>
      <Button label="Save" onPress={save} />
      <NoticeHost />
    </>,
  );

  const button = screen.getByRole('button', { name: 'Save' });
  for (let tap = 0; tap < 3; tap++) await fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(() => fail(new Error('Storage is full.')));
  expect(screen.getByText('Storage is full.')).toBeOnTheScreen();
  expect(button).not.toBeBusy();
});

it('finds one of 2,000 options without drawing them all', async () => {
  const options = Array.from({ length: 2000 }, (_, n) => ({ value: `${n}`, label: `Café ${n}` }));
  const onChange = jest.fn();
  await render(<Choice label="Room" options={options} value={undefined} onChange={onChange} />);

  await press('Room: Choose');
  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
  await fireEvent.changeText(screen.getByLabelText('Search options'), 'cafe 1999');
  await fireEvent.press(screen.getByRole('radio', { name: /Café 1999/ }));
  expect(onChange).toHaveBeenCalledWith('1999');
});

it('keeps the day that was picked a quarter of an hour after midnight', async () => {
  const onChange = jest.fn();
  const picked = new Date(2027, 7, 27, 0, 15);
  const event = { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } };
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange?.(event, picked));
  await render(<DateField label="Due" value="2027-01-08" onChange={onChange} />);

  await press('Due: 8 Jan 2027');
  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByTestId('calendar'), 'valueChange', event, picked);
    await press('Done');
  }
  expect(onChange).toHaveBeenCalledWith('2027-08-27');
});

it('asks before closing a sheet that holds typing', async () => {
  const onClose = jest.fn();
  await render(<Sheet dirty title="New site" onClose={onClose} />);
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  // iOS cannot close two modals at once.
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('shows a sheet that replaces another, on iOS only once the first has gone', async () => {
  const sheet = (title: string) => <Sheet key={title} title={title} onClose={jest.fn()} />;
  await render(sheet('Options'));
  await screen.rerender(sheet('Making the report'));
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Making the report')).toBeOnTheScreen();
});

it('scrolls a sheet to the field in use on iOS, as Android does by itself', async () => {
  const field = {
    measureLayout: (_: unknown, give: (...box: number[]) => void) => give(0, 500, 300, 48),
  };
  const focus = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(field as never);
  jest.spyOn(ScrollView.prototype, 'getInnerViewRef').mockReturnValue({} as never);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  await render(
    <Sheet title="Edit issue" onClose={jest.fn()}>
      <Text>Remedy</Text>
    </Sheet>,
  );
  await fireEvent(screen.getByText('Remedy'), 'layout', {
    nativeEvent: { layout: { height: 264 } },
  });
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 300, animated: false }]] : []);
  focus.mockRestore();
});

it('runs a menu’s action once another sheet can be presented', async () => {
  const onPress = jest.fn();
  await render(<Menu title="Block A" actions={[false, { label: 'Rename', onPress }]} />);
  await press('More actions');
  const [sheet] = modals();
  const { onDismiss } = sheet?.props ?? {};
  await press('Rename');
  if (Platform.OS === 'ios') {
    expect(onPress).not.toHaveBeenCalled();
    await act(onDismiss);
  }
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('hands on a signature’s strokes each time the pen lifts', async () => {
  const onStrokes = jest.fn();
  await render(<SignaturePad ink="black" paper="white" onStrokes={onStrokes} />);
  const [canvas] = screen.container.queryAll(({ type }) => type === 'SignatureCanvas');
  const strokes = [{ points: [{ x: 1, y: 2 }] }];
  const { ref, onEnd, onGetData } = canvas?.props ?? {};
  ref.current = { getData: () => onGetData(JSON.stringify(strokes)) };
  onEnd();
  expect(onStrokes).toHaveBeenCalledWith(strokes);
});

it('offers a minus sign wherever a number may be negative', () => {
  expect([{}, { min: 0 }, { min: 0, whole: true }].map(keypadFor)).toEqual([
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    'decimal-pad',
    'number-pad',
  ]);
});

it('tells a screen reader which chip is on, and leaves text for the phone to enlarge', async () => {
  await render(<Chip selected label="Overdue" onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Overdue' })).toBeSelected();
  expect(StyleSheet.flatten(screen.getByText('Overdue').props.style).fontSize).toEqual(
    expect.any(Number),
  );
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(1.5);
  expect(textScale()).toBe(1.5);
});

it('reports a screen that fails to draw, and lets it be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const onError = jest.fn();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  await render(
    <ErrorBoundary onError={onError} frame={(message) => message}>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(new Error('Broken'));
  broken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
