import {
  compareNaturally,
  createSearchMatcher,
  joinDetails,
  listDistinctTexts,
} from './text';

describe('createSearchMatcher', () => {
  test.each([
    ['ignores case', 'ALDER', 'Alder Seating'],
    ['ignores accents in the text', 'muller', 'Müller'],
    ['ignores accents in the query', 'škoda', 'Skoda'],
    ['ignores a combining accent', 'müller', 'Mu\u0308ller'],
    ['reads ß as ss', 'strasse', 'Straße'],
    ['finds the middle of a text', '104', 'WZ-1042'],
    ['ignores separators', 'wz1042', 'WZ-1042'],
    ['accepts words in any order', 'seating alder', 'Alder Seating'],
    ['ignores case outside the Latin alphabet', 'штамп', 'Штамп 7'],
    ['matches everything for a blank query', '  ', 'WZ-1042'],
  ])('%s', (_title, query, text) => {
    expect(createSearchMatcher(query)(text)).toBe(true);
  });

  test('finds each word in any of the texts', () => {
    expect(createSearchMatcher('1042 alder')('WZ-1042', 'Alder')).toBe(true);
  });

  test('requires every word', () => {
    expect(createSearchMatcher('1042 birch')('WZ-1042', 'Alder')).toBe(false);
  });

  test('reads regular expression syntax literally', () => {
    expect(createSearchMatcher('.*')('WZ-1042')).toBe(false);
  });
});

describe('compareNaturally', () => {
  test.each([
    ['compares digit runs by value', 'T2', 'T10'],
    ['compares every digit run', 'T1-9', 'T1-10'],
    ['ignores leading zeros', 'T002', 'T10'],
    ['ignores case', 'a1', 'B1'],
    ['ignores accents', 'Ä1', 'B1'],
    ['puts a prefix first', 'T1', 'T1a'],
  ])('%s', (_title, first, second) => {
    expect([second, first].sort(compareNaturally)).toEqual([first, second]);
  });
});

describe('listDistinctTexts', () => {
  test('keeps the first of the spellings that differ in case or accents', () => {
    expect(listDistinctTexts(['Jörg', 'Mara', 'jorg', 'Jörg'])).toEqual([
      'Jörg',
      'Mara',
    ]);
  });

  test('omits empty texts', () => {
    expect(listDistinctTexts(['', 'Mara'])).toEqual(['Mara']);
  });
});

test('joinDetails omits empty details', () => {
  expect(joinDetails('Line 1', '', null, false, 'Alder')).toBe(
    'Line 1 · Alder',
  );
});
