import { createSearch } from './createSearch';

const search = createSearch(
  ['Luis Muñoz', 'Pat O’Brien', 'Ike de Boer', 'Dale Kuehl', 'Gale Hartwig', 'Ann Smith-Voss'],
  (name) => [name],
);

describe('createSearch', () => {
  test.each([
    ['ignores accents', 'munoz', 'Luis Muñoz'],
    ['ignores a missing apostrophe', 'obrien', 'Pat O’Brien'],
    ['treats a straight apostrophe as a curly one', "O'Brien", 'Pat O’Brien'],
    ['ignores case and stray spaces', '  DE   boer ', 'Ike de Boer'],
    ['takes words in any order', 'Kuehl, Dale', 'Dale Kuehl'],
    ['finds half of a hyphenated name', 'voss', 'Ann Smith-Voss'],
    ['allows a wrong letter', 'hartwog', 'Gale Hartwig'],
    ['allows a missing letter', 'kuhl', 'Dale Kuehl'],
    ['allows an extra letter', 'munnoz', 'Luis Muñoz'],
    ['allows a missing space', 'deboer', 'Ike de Boer'],
    ['allows a typo in one of two words', 'dale kuehk', 'Dale Kuehl'],
    ['lists no near miss beside an exact match', 'dale', 'Dale Kuehl'],
  ])('%s', (_, queryText, expectedName) => {
    expect(search(queryText)).toEqual([expectedName]);
  });

  test('finds nothing for an unrelated word', () => {
    expect(search('zucchini')).toEqual([]);
  });

  test('treats pattern characters as text', () => {
    expect(search('(*)')).toEqual([]);
  });
});
