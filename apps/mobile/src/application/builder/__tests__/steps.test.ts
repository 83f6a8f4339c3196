import { firstStep, redone, stepTo, undone } from '../steps';

test('Undo takes back a run of typing as one step, and a new edit ends what Redo held', () => {
  const typed = stepTo(stepTo(stepTo(firstStep(''), 'R', 'label'), 'Room', 'label'), 'Room *');
  expect(undone(typed).present).toBe('Room');
  expect(undone(undone(typed)).present).toBe('');
  expect(undone(undone(undone(typed))).present).toBe('');
  expect(redone(undone(typed)).present).toBe('Room *');

  const retyped = stepTo(undone(typed), 'Rooms', 'label');
  expect(redone(retyped).present).toBe('Rooms');
  expect(undone(retyped).present).toBe('Room');
});
