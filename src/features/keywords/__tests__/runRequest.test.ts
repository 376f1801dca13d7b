import { firstMessage } from '@/domain/input/inputs';

import { asSeed, runInput, textOf } from '../ideas/runRequest';

const rule = runInput('en');
const numbered = (count) => Array.from({ length: count }, (_, index) => `yoga day ${index}`).join('\n');

test.each([
  [' Home  Workout ', 'auto', ['home workout']],
  ['• yoga,\nYOGA;', 'auto', ['yoga']],
  ['1,000 subscribers', 'auto', ['1,000 subscribers']],
  ['1. “Yoga Mat”\n\n2. -chair yoga\n3. yoga  mat', 'list', ['yoga mat', 'chair yoga']],
  [`${'a'.repeat(60)}\t${'b'.repeat(60)}`, 'list', ['a'.repeat(60), 'b'.repeat(60)]],
])('%j is read as %s', (text, mode, phrases) => {
  expect(rule.parse(text)).toEqual({ mode, phrases });
  expect(rule.parse(textOf({ mode, phrases }))).toEqual({ mode, phrases });
});

test('repeats do not count against the thirty', () => {
  expect(rule.parse(`${numbered(30)}\n${numbered(30)}`).phrases).toHaveLength(30);
});

test.each([
  ['', 'Too short: type at least 2 characters'],
  [', ; ,', 'Use at least one letter or digit'],
  ['a'.repeat(61), 'Too long: use at most 60 characters'],
  [`yoga, ${'a'.repeat(61)}`, `Too long: use at most 60 characters in “${'a'.repeat(24)}…”`],
  [numbered(31), 'Too many phrases: 31. Use at most 30 at a time'],
  [numbered(1000), 'Too long: use at most 30 phrases of 60 characters'],
])('a refusal names its cause (%#)', (text, message) => {
  expect(firstMessage(rule.safeParse(text).error)).toBe(message);
});

test('a phrase with a comma can still be explored as one seed', () => {
  expect(rule.parse(asSeed('paris, france'))).toEqual({ mode: 'auto', phrases: ['paris france'] });
});
