import { atOnce } from '../../lists/steps';
import fc from 'fast-check';

import { fold, matcher, searcher } from '../matching';
import { portfolioSearch } from '../portfolioSearch';
import { recordText } from '../recordText';
import { textsByItem } from '../textsByItem';

describe('matching', () => {
  it.each([
    ['HARBOUR', 'Harbour View'],
    ['cafe', 'Café'],
    ['café', 'CAFE'],
    ['lodz', 'Łódź'],
    ['софия', 'СОФИЯ'],
    ["mary's", 'St Mary’s'],
    ['300x200', '300×200'],
    ['  view   harb ', 'Harbour View'],
    ['(east', 'Riser (east)'],
    ['', 'anything'],
  ])('finds "%s" in "%s"', (query, text) => {
    expect(matcher(query)(fold(text))).toBe(true);
  });

  it('needs every word, and reads no character as a pattern', () => {
    expect(matcher('harbour mill')('harbour view')).toBe(false);
    expect(matcher('.*')('harbour view')).toBe(false);
  });

  it('finds as a fresh search would, whatever was typed and deleted before', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', 'É', ' '), maxLength: 5 });
    fc.assert(
      fc.property(fc.array(text), fc.array(text), (rows, queries) => {
        const search = searcher(rows, fold);
        for (const query of queries) {
          expect(search(query)).toEqual(rows.filter((row) => matcher(query)(fold(row))));
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('folds each row once, and none until someone types', () => {
    const textOf = jest.fn(fold);
    const search = searcher(['Riser', 'Roof'], textOf);
    search('');
    expect(textOf).not.toHaveBeenCalled();
    ['r', 'ri', 'o'].forEach(search);
    expect(textOf).toHaveBeenCalledTimes(2);
  });
});

it('reads a record’s words, in repeating groups too, but no ids, dates or signatures', () => {
  const text = recordText({
    room: 'Café',
    materials: ['Batt', 'Mastic'],
    services: [{ id: 'row', values: { service: 'Copper pipe', size: 22 } }],
    system: '0b7e1c52-9f3a-4c1d-8e55-2a6f0d9b7c41',
    date: '2027-01-08',
    signed: { name: 'Signer', at: 0, path: 'M0 0', width: 1, height: 1 },
  });
  expect(text).toBe('cafe\nbatt\nmastic\ncopper pipe');
});

describe('the portfolio’s search', () => {
  const texts = atOnce(
    textsByItem(
      [
        { itemId: 'first', text: 'riser' },
        { itemId: 'first', text: 'beside k7-0002' },
      ],
      new Map<string, string>(),
    ),
  );
  const prepared = atOnce(
    portfolioSearch({
      sites: [{ name: 'Harbour View', reference: 'HV-01' }],
      items: [
        { id: 'first', number: 'K7-0001', labelCode: 'OLD-77' },
        { id: 'suffixed', number: 'K7-0002A', labelCode: null },
        { id: 'second', number: 'K7-0002', labelCode: null },
      ],
      answersOf: ({ id }) => texts.get(id),
      issues: [{ text: 'gap in the riser' }],
    }),
  );
  const search = (query: string) => atOnce(prepared(query));
  const items = (query: string) => search(query).items.map(({ id }) => id);

  it('finds a site by its reference, an item by its label, and words in any of its records', () => {
    expect(search('hv-01').sites).toHaveLength(1);
    expect(items('old-77')).toEqual(['first']);
    expect(items('Riser beside')).toEqual(['first']);
    expect(search('RISER').issues).toHaveLength(1);
  });

  it('takes a number and an answer in one query', () => {
    expect(items('k7 riser')).toEqual(['first']);
  });

  it('puts a typed number first among hundreds that mention it, whatever a label holds', () => {
    const crowd = Array.from({ length: 300 }, (_, count) => ({
      id: `${count}`,
      number: `K7-${count}`,
      labelCode: count === 5 ? 'A\0B' : null,
    }));
    const answersOf = () => 'flat 201';
    const inCrowd = atOnce(portfolioSearch({ sites: [], items: crowd, answersOf, issues: [] }));
    const found = atOnce(inCrowd('201')).items;
    expect([found[0]?.number, found.length]).toEqual(['K7-201', 300]);
  });

  it('puts the item with that number before one that only mentions it', () => {
    expect(items('k7-0002')).toEqual(['second', 'suffixed', 'first']);
  });
});
