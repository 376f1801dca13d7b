import fc from 'fast-check';

import { joinTags, pasteableTags, tagCharacters, tagsThatFit } from '../metadata/tagLimit';

const tags = fc.uniqueArray(fc.stringMatching(/^[a-z料]{1,20}( [a-z]{1,20})?$/), {
  maxLength: 60,
  size: 'max',
});

test.each([
  [[], 0],
  [['abs'], 3],
  // 12 + 2 quotes, a comma, 3
  [['home workout', 'abs'], 18],
  [['𠮷', '🔥'], 3],
])('%j counts as %i', (list, count) => expect(tagCharacters(list)).toBe(count));

test('exactly 500 fits, and a tag that does not fit makes way for a shorter one', () => {
  expect(tagsThatFit(['a'.repeat(496), 'long one', 'abc', 'd'])).toEqual(['a'.repeat(496), 'abc']);
});

test('copied tags hold nothing that YouTube refuses or would split', () => {
  expect(joinTags(['i <3 you', 'red, blue', '<>'])).toBe('i 3 you,red,blue');
  expect([joinTags(['red, blue', 'red']), tagCharacters(['red, blue', 'red'])]).toEqual(['red,blue', 8]);
});

test.each([
  ['"top 10"', ['top 10']],
  ['"12" vinyl"', ['12" vinyl']],
  ['the “best” bread', ['the best bread']],
  ['"rye", "spelt",', ['rye', 'spelt']],
  ["'rye'", ['rye']],
  ["rock 'n' roll", ["rock 'n' roll"]],
  ['«хлеб»', ['хлеб']],
  ['דו"ח', ['דו"ח']],
  ['1,000,000 subscribers', ['1000000 subscribers']],
  ['2026,100 days', ['2026', '100 days']],
  ['パン、料理，簡単', ['パン', '料理', '簡単']],
])('%j is pasted as %j', (stored, pasted) => expect(pasteableTags(stored)).toEqual(pasted));

test('the count is the length of the list with its spaced tags quoted', () => {
  fc.assert(
    fc.property(tags, (list) => {
      expect(tagCharacters(list)).toBe(
        list.map((tag) => (tag.includes(' ') ? `"${tag}"` : tag)).join(',').length,
      );
    }),
  );
});

test('the first selection fits, and no tag left out would', () => {
  fc.assert(
    fc.property(tags, (list) => {
      const kept = tagsThatFit(list);
      expect(tagCharacters(kept)).toBeLessThanOrEqual(500);
      expect(list.filter((tag) => !kept.includes(tag) && tagCharacters([...kept, tag]) <= 500)).toEqual([]);
    }),
  );
});
