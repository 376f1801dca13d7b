import { testApi, testApp } from '@test/testApp';
import fc from 'fast-check';

import { parseChapterList, rowsAfterPaste } from '../chapterList';
import { formatTimestamp, parseTimestamp, readChapters } from '../chapters';
import { DescriptionForm } from '../form';
import { generateDescription } from '../generateDescription';
import { writeDescription } from '../writeDescription';

const rowsAt = (...times) => times.map((time) => ({ time, label: time && 'Part' }));
const brief = (changes) =>
  DescriptionForm.parse({ topic: 'home workout', keywords: '', chapters: [], socials: '', ...changes });

describe('timestamps', () => {
  test.each([
    '1:05',
    '01:05',
    ' 1 : 05 ',
    '0:01:05',
    '1.05',
    '1;05',
    '1:5',
    '１：０５',
    '(1:05)',
    '1m5s',
    '1 min 5 sec',
    '1’05”',
    '65',
    '65s',
  ])('%j is 65 seconds', (typed) => expect(parseTimestamp(typed)).toBe(65));

  test.each(['', 'soon', '1:75', '1.5', '-0:10', '1:61:00', '1h 30', '1:30:5:5:5'])(
    '%j is refused',
    (typed) => {
      expect(parseTimestamp(typed)).toBeNull();
    },
  );

  test.each([
    ['00:07:04.576', '7:04'],
    ['00:00:00.000', '0:00'],
    ['1:30.50', '1:30'],
    ['2:15,20', '2:15'],
    ['00:07:04:12', '7:04'],
    ['00;07;04;12', '7:04'],
    ['13:05:00', '13:05:00'],
    ['1.02.03', '1:02:03'],
    ['65.5s', '1:05'],
  ])('%j is %s', (typed, time) => expect(formatTimestamp(parseTimestamp(typed) ?? NaN)).toBe(time));

  test('what is written reads back the same', () => {
    fc.assert(
      fc.property(
        fc.nat(12 * 3600),
        (seconds) => void expect(parseTimestamp(formatTimestamp(seconds))).toBe(seconds),
      ),
    );
  });

  test('any text gives whole seconds or nothing', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0159:. hms') }), (typed) => {
        expect(String(parseTimestamp(typed))).toMatch(/^(\d+|null)$/);
      }),
    );
  });
});

describe('a pasted chapter list', () => {
  const ROWS = [
    { time: '0:00', label: 'Intro' },
    { time: '1:05', label: 'Mixing' },
    { time: '12:40', label: 'Baking' },
  ];
  const LIST = '0:00 Intro 1:05 Mixing 12:40 Baking';

  test.each([
    '0:00 Intro\r\n1:05 - Mixing\r\n\r\n(12:40) Baking',
    'Chapters:\n00:00:00.000 Intro\n00:01:05.250\tMixing\n[12:40]: Baking',
    'Intro - 0:00\nMixing - 1:05\nBaking - 12:40',
    '1. 0:00-1:05 Intro\n2. 1:05 - 12:40 Mixing\n3. 12:40 Baking',
    '• 0:00 | Intro\n• 1:05 | Mixing\n• 12:40 | Baking',
  ])('%j is read with its line breaks or without', (pasted) => {
    expect(parseChapterList(pasted)).toEqual(ROWS);
    expect(parseChapterList(pasted.replace(/\s+/g, ' '))).toEqual(ROWS);
  });

  test.each([
    ['time', LIST],
    ['time', `0:00${LIST}`],
    ['time', `${LIST}0:00`],
    ['label', LIST],
  ])('takes the place of a new first row whose %s becomes %j', (field, text) =>
    expect(rowsAfterPaste({ time: '0:00', label: '' }, field, text)).toEqual(ROWS),
  );

  test('follows a chapter that has a name', () =>
    expect(rowsAfterPaste(ROWS[0], 'label', 'Intro1:05 Mixing 12:40 Baking')).toEqual(ROWS));

  test.each([
    ['time', '', '00:07:04.576'],
    ['time', '1:05 ', '1:05 m'],
    ['label', '', 'Genesis 1:10 to 2:15'],
    ['label', '', '5:00 alarm'],
  ])('is not seen where a %s of %j becomes %j', (field, held, text) =>
    expect(rowsAfterPaste({ time: '', label: '', [field]: held }, field, text)).toBeNull(),
  );
});

test.each([
  [['0:00', '', '10', '75:00'], []],
  [['0:05', '1:00', '2:00'], [[0, /first is at 0:00/]]],
  [['0:00', '1:00'], [[1, /at least 3/]]],
  [['0:00', '2:00', '1:00'], [[2, /after 2:00/]]],
  [['0:00', '0:09', '1:00'], [[1, /10 seconds/]]],
])('chapters at %j are flagged where YouTube would ignore them', (times, expected) => {
  const faults = readChapters(rowsAt(...times)).faults.map(({ row, message }) => [row, message]);
  expect(faults).toEqual(expected.map(([row, pattern]) => [row, expect.stringMatching(pattern)]));
});

test.each(['iphone 17', 'how to bake sourdough', `how to ${'knead '.repeat(15)}it`, 'x'.repeat(100), '17'])(
  'the hook for %j fits 150 characters, with three hashtags',
  (topic) => {
    const { hook, hashtags } = writeDescription(brief({ topic }), 'en', []).sections;
    expect(hook.length).toBeLessThanOrEqual(150);
    expect(new Set(hashtags).size).toBe(3);
  },
);

test.each([
  ['the last of us part 2', 'The Last of Us Part 2: Here is', '#thelastofuspart2 #newvideo #mustwatch'],
  ['get out', 'Get Out: Here is', '#getout #newvideo #mustwatch'],
  ['how do i fix my bike?', 'How Do I Fix My Bike? This video', '#howdoifixmybike #fixmybike #howto'],
])('%j stands apart in its hook, and whole in its hashtags', (topic, opening, expected) => {
  const { hook, hashtags } = writeDescription(brief({ topic }), 'en', []).sections;
  expect([hook.slice(0, opening.length), hashtags.join(' ')]).toEqual([opening, expected]);
});

test('keywords are listed apart from any sentence', () => {
  const typed = brief({ keywords: '10,000 steps,is it worth it?' });
  expect(writeDescription(typed, 'en', []).sections.body).toContain(
    '\nIn this video: 10,000 steps, is it worth it?\n',
  );
});

test('a model’s overlong body ends with a whole sentence', () => {
  const { body } = writeDescription(brief(), 'en', [
    'A hook.',
    'Stretch, breathe and then relax. '.repeat(70),
  ]).sections;
  expect(body).toBe('Stretch, breathe and then relax. '.repeat(60).trim());
});

test('chapters and social links reach the description, without angle brackets, but never the model', async () => {
  const api = await testApi();
  api.phrases = ['A hook.', 'A <b> body.'];
  const typed = brief({
    keywords: 'abs, ABS\ncore',
    chapters: rowsAt('0', '1m', '1:00:00'),
    socials: ' <https://example.com/me> \r\n',
  });
  const { output } = await (await testApp({ api, withModel: true })).dispatch(generateDescription(typed));
  expect(output).toEqual({
    author: 'model',
    keywords: ['abs', 'core'],
    hook: 'A hook.',
    body: 'A ‹b› body.',
    timestamps: ['0:00 Part', '1:00 Part', '1:00:00 Part'],
    hashtags: ['#homeworkout', '#abs', '#core'],
    socials: ['https://example.com/me'],
  });
  expect(api.log[0].body).not.toMatch(/Part|example\.com/);
});
