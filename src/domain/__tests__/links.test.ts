import fc from 'fast-check';

import { parseChannelLink, parseVideoLink } from '../input/links';
import cases from './links.cases.json';

const PREFIXES = { id: '', handle: '@', user: 'user:', custom: 'custom:' };
const channelOf = (input) => {
  const ref = parseChannelLink(input);
  return ref && PREFIXES[ref.kind] + ref.name;
};

describe('video links', () => {
  test.each([
    ...cases.video,
    ['ｈｔｔｐｓ：／／ｙｏｕｔｕ．ｂｅ／ａｂｃＤＥＦ１２３４５', 'abcDEF12345'],
    ['“https://youtu.be/abcDEF12345”', 'abcDEF12345'],
    ['\u200Fשלום https://youtu.be/abcDEF12345\u200E 🔥', 'abcDEF12345'],
    ['見てhttps://youtu.be/abcDEF12345。すごい', 'abcDEF12345'],
    ['[watch](https://www.youtube.com/watch?t=1&amp;v=abcDEF12345)', 'abcDEF12345'],
    ['see example.com/a then youtu.be/abcDEF12345', 'abcDEF12345'],
    [
      'https://www.google.com/url?sa=t&q=&url=https%3A%2F%2Fwww.youtube.com%2Fwatch%3Fv%3DabcDEF12345&usg=A',
      'abcDEF12345',
    ],
    [
      'https://www.google.co.uk/url?q=https://m.youtube.com/watch%3Fv%3DabcDEF12345%26t%3D9&sa=U',
      'abcDEF12345',
    ],
    ['google.de/url?url=https://youtu.be/abcDEF12345', 'abcDEF12345'],
    ['https://www.google.com/search?q=rye#fpstate=ive&vld=cid:1a2b3c4d,vid:abcDEF12345,st:0', 'abcDEF12345'],
    ['https://l.facebook.com/l.php?u=https%3A%2F%2Fyoutu.be%2FabcDEF12345%3Ffbclid%3Dx&h=A', 'abcDEF12345'],
    ['https://www.google.com/url?q=https://example.com/watch%3Fv%3DabcDEF12345', null],
    ['https://example.com/youtu.be/abcDEF12345', null],
    ['https://youtu.be/abcDEF123456', null],
    ['https://www.youtube.com/embed/live_stream?channel=UC1', null],
  ])('%j', (input, id) => expect(parseVideoLink(input)).toBe(id));

  test('any id survives any link form and the text around it', () => {
    const forms = [
      '_',
      'youtu.be/_',
      'https://m.youtube.com/watch?a=1&v=_#t=3',
      'www.youtube.com/shorts/_/',
      'youtube.com/live/_?si=x',
    ];
    const space = fc.constantFrom('', ' ', '\r\n', '\u00A0', '\u200B');
    fc.assert(
      fc.property(
        fc.stringMatching(/^[\w-]{11}$/),
        fc.constantFrom(...forms),
        space,
        space,
        (id, form, before, after) => {
          expect(parseVideoLink(before + form.replace('_', id) + after)).toBe(id);
        },
      ),
    );
  });

  test('any text gives a well-formed id or nothing', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('', 'youtu.be/', 'youtube.com/watch?v=%'),
        fc.string({ unit: 'binary' }),
        (start, rest) => {
          expect(parseVideoLink(start + rest) ?? 'nothingness').toMatch(/^[\w-]{11}$/);
        },
      ),
    );
  });
});

describe('channel links', () => {
  test.each([
    ...cases.channel,
    [' ＠ＴｒａｉｌＣｏｏｋ\n', '@TrailCook'],
    ['@ทำอาหาร', '@ทำอาหาร'],
    ['Subscribe! https://youtube.com/@TrailCook.', '@TrailCook'],
    ['https://www.google.com/url?url=https://www.youtube.com/%40TrailCook&ved=2', '@TrailCook'],
    ['TrailCook', 'custom:TrailCook'],
    ['youtube.com', null],
    ['https://example.com/@TrailCook', null],
    ['two words', null],
  ])('%j', (input, expected) => expect(channelOf(input)).toBe(expected));

  test('a name never holds what could change a request', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('@', 'youtube.com/@', 'youtube.com/c/'),
        fc.string({ unit: 'binary' }),
        (start, rest) => {
          expect(parseChannelLink(start + rest)?.name ?? '').not.toMatch(/[\s/?&#,%]/);
        },
      ),
    );
  });
});
