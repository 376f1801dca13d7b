import { PALETTES } from '../palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(Object.entries(PALETTES))('%s text reaches 4.5:1 on every ground', (_scheme, colors) => {
  const pairs = ['ink', 'softInk', 'accentText', 'good', 'bad'].flatMap((text) =>
    ['page', 'card', 'well', 'raised'].map((ground) => [text, ground]),
  );
  const weak = [...pairs, ['onAccent', 'accent'], ['ink', 'accentWash']].filter((pair) => {
    const [darker, lighter] = pair.map((role) => luminance(colors[role])).sort((a, b) => a - b);
    return lighter / darker < 4.5;
  });
  expect(weak).toEqual([]);
});
