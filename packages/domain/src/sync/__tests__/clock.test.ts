import { DAY } from '../../calendar/dates';
import { aged, contactAt, correctedTime, daysLeft, editTime } from '../clock';

const HOUR = DAY / 24;
const MONDAY = Date.UTC(2027, 0, 4, 8);
const TWO_YEARS = 730 * DAY;

describe('the 30 offline days', () => {
  const contact = contactAt(MONDAY, MONDAY);

  it('run from the last contact', () => {
    expect(daysLeft(contact)).toBe(30);
    expect(daysLeft(aged(contact, MONDAY + 29.5 * DAY))).toBe(1);
    expect(daysLeft(aged(contact, MONDAY + 30 * DAY))).toBe(0);
  });

  it('are not extended by turning the clock back', () => {
    const turnedBack = aged(aged(contact, MONDAY + 20 * DAY), MONDAY);
    expect(daysLeft(turnedBack)).toBe(10);
    expect(daysLeft(aged(turnedBack, MONDAY + 10 * DAY))).toBe(0);
  });
});

describe('the time of an edit made an hour after contact and sent an hour later', () => {
  /** How far wrong the device's clock was at the contact, at the edit and at sending. */
  function timed(atContact: number, atEdit: number, atSending: number) {
    const reading = {
      ...contactAt(MONDAY, MONDAY + atContact),
      deviceTime: MONDAY + HOUR + atEdit,
    };
    const sent = MONDAY + 2 * HOUR;
    return editTime(reading, contactAt(sent, sent + atSending), sent + atSending) - MONDAY;
  }

  it.each([
    ['was always two years slow', -TWO_YEARS, -TWO_YEARS, -TWO_YEARS],
    ['fell two years behind before the edit', 0, -TWO_YEARS, -TWO_YEARS],
    ['jumped two years ahead before the edit', 0, TWO_YEARS, TWO_YEARS],
    ['was put right after the edit', -TWO_YEARS, -TWO_YEARS, 0],
  ])('is exact when the clock %s', (_, atContact, atEdit, atSending) => {
    expect(timed(atContact, atEdit, atSending)).toBe(HOUR);
  });

  it('stays between the two contacts when the clock was wrong only in between', () => {
    expect(timed(0, -TWO_YEARS, 0)).toBe(0);
    expect(timed(0, TWO_YEARS, 0)).toBe(2 * HOUR);
  });

  it('never shows a time before the last contact', () => {
    expect(correctedTime(contactAt(MONDAY, MONDAY), MONDAY - DAY)).toBe(MONDAY);
  });
});
