import { evidenceOf, ranked } from '@test/builders';
import Papa from 'papaparse';

import { barePhrases } from '../components/wording';
import { toCsv } from '../list/csv';
import { passes } from '../list/phraseFilter';
import { scoresOf } from '../scoring/assessment';
import { findTwins } from '../scoring/overlap';

function listed(phrase, ids = '') {
  const top = [...ids].map((id) => ranked({ id, channelId: id, subscribers: 500 }));
  const evidence = ids ? evidenceOf(top) : null;
  return {
    source: 'live',
    locale: { region: 'JP', language: 'ja' },
    row: { phrase, origin: 'typed', evidence, problem: null },
    scores: evidence && scoresOf(evidence, { videoFormat: 'long', channelSize: null }),
  };
}

test('phrases are twins when most of their top ten are the same, in any order', () => {
  const tops = { a: 'abcdefghij', b: 'fedcbaKLMN', c: 'abcdeVWXYZ', d: 'abcdefghiZ', e: 'abc', f: '' };
  const twins = findTwins(Object.entries(tops).map(([phrase, ids]) => listed(phrase, ids).row));
  expect([...twins].map(([row, twin]) => row.phrase + twin)).toEqual(['ad', 'ba', 'cd', 'da']);
});

test.each([
  [' CRÈME ', true],
  ['brul', true],
  ['recipes “creme”', true],
  ['creme caramel', false],
])('the filter %j passes “crème brûlée recipe”: %s', (words, isPassed) => {
  expect(passes({ words, goodOnly: false }, listed('crème brûlée recipe'))).toBe(isPassed);
});

test('Good only leaves out what is unscored or less than good', () => {
  const phrases = [listed('a', 'abcdefghij'), listed('b', 'aaaaaaaaaa'), listed('c')];
  expect(phrases.map((phrase) => passes({ words: '', goodOnly: true }, phrase))).toEqual([
    true,
    false,
    false,
  ]);
});

describe('the CSV', () => {
  const read = (...phrases) => Papa.parse(toCsv(phrases), { header: true }).data;

  test('has a byte order mark, the figures, the sentence, the region and the date', () => {
    expect(toCsv([listed('料理')])).toMatch(/^\uFEFFPhrase,/);
    expect(read(listed('1,000 "料理"', 'abcd'), listed('later'))).toMatchObject([
      {
        Phrase: '1,000 "料理"',
        Opportunity: '74',
        Volume: '100',
        Competition: '72',
        Reason: '4 small channels rank here, with about 100K views a month',
        Region: 'JP',
        Date: '2027-01-06',
      },
      { Phrase: 'later', Opportunity: '', Volume: '', Competition: '', Date: '' },
    ]);
  });

  test.each(['=sum(a1)', '+1 tips', '-5 kg', '@home'])('keeps %s as text', (phrase) => {
    expect(read(listed(phrase))[0].Phrase).toBe(`'${phrase}`);
  });
});

test('copied phrases hold no angle brackets', () => {
  expect(barePhrases([listed('i <3 yoga'), listed('a > b')])).toBe('i ‹3 yoga\na › b');
});
