import { splitList } from '../input/typedList';

test.each([
  'yoga mat, chair yoga',
  ' yoga  mat ;chair yoga; ',
  'yoga mat\tchair yoga',
  '\uFEFFyoga mat\r\n\r\nchair yoga\r\n',
  'yoga mat，chair yoga',
  'yoga mat、chair yoga',
  'yoga mat، chair yoga',
  '- yoga mat\n* chair yoga\n---',
  '•yoga mat\n●\tchair yoga',
  '- [x] yoga mat\n✅ chair yoga',
  '1. yoga mat\n2) chair yoga',
  '7.yoga mat, (8) chair yoga',
  'a) yoga mat\nb) chair yoga',
  'A. yoga mat\nB. chair yoga',
  '1. **yoga mat**\n2. **chair yoga**',
  'yoga mat\t1,200\t0.45\t$1.10\nchair yoga\t8.8K\t30%',
  '1 - yoga mat\n2 - chair yoga',
  '#1 yoga mat\n#2 chair yoga',
  '1\tyoga mat\n2\tchair yoga',
  '１．yoga mat\n②chair yoga',
  '1. “yoga mat”,\n2. ‘chair yoga’',
  '["yoga mat", "chair yoga"]',
])('%j is a list of two', (text) => expect(splitList(text)).toEqual(['yoga mat', 'chair yoga']));

test.each([
  ['1,000 subscribers', '$1,000,000 house', '1,00,000 views', '2,5 kg hantel'],
  ['10 minute abs', '3d printing', '1.21 update', '5 - minute yoga'],
  ['1 minute abs', '2 minute abs', '3 minute plank'],
  ['1 week diet', '2 day fast'],
  ['j. cole', 't. rex'],
  ['roth ira', '50', 'etf'],
  ['ps5', '4k tv', 'iphone 17', '2048', '100 days'],
  ['.net 8', '+size fashion', '=sum formula', '@home gym', 'c++'],
])('%j and its neighbours stay whole', (...items) => {
  for (const separator of [', ', ',', '\n']) expect(splitList(items.join(separator))).toEqual(items);
});

test('bare numbers that count up are numbering', () => {
  expect(splitList('1 yoga\n2 pilates\n3 barre')).toEqual(['yoga', 'pilates', 'barre']);
});

test('a lone item keeps what looks like numbering', () => {
  expect(splitList('1. FC Köln')).toEqual(['1. FC Köln']);
});
