import { addDays, addMonths, dateText, dayIn, daysBetween, isCalendarDate } from '../dates';

describe('calendar dates', () => {
  it('puts a quarter past midnight in summer on the right day for each time zone', () => {
    const instant = Date.UTC(2027, 7, 26, 23, 15);
    expect(dayIn('Europe/London', instant)).toBe('2027-08-27');
    expect(dayIn('America/Los_Angeles', instant)).toBe('2027-08-26');
  });

  it('gives 28 February for 12 months after 29 February', () => {
    expect(addMonths('2028-02-29', 12)).toBe('2029-02-28');
  });

  it('counts whole days across a change of the clocks', () => {
    expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
    expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
  });

  it('accepts only days that exist', () => {
    expect(['2028-02-29', '2027-02-29', '8/1/2027'].map(isCalendarDate)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('reads as people write it', () => {
    expect(dateText('2027-01-08')).toBe('8 Jan 2027');
  });
});
