import { wholeNumber, wholeNumberProblem } from '../wholeNumber';

test.each(['10', ' 10 ', '10%', '10 %'])('a sample typed as “%s” is ten per cent', (typed) => {
  expect([wholeNumber(typed), wholeNumberProblem(typed, 1, 100)]).toEqual([10, null]);
});

test.each(['', 'ten', '2.5', '-5', '0', '101'])(
  'a sample typed as “%s” is told the range',
  (typed) => {
    expect(wholeNumberProblem(typed, 1, 100)).toBe('Give a whole number from 1 to 100.');
  },
);
