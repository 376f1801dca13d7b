import { variationsOf } from '../language/variations';

test('a thing is never asked "how to"', () => {
  const variations = variationsOf('iphone 17', 'en');
  expect(variations).toEqual(expect.arrayContaining(['iphone 17 for beginners', 'iphone 17 review']));
  expect(variations).not.toContain('how to iphone 17');
  expect(variations).toHaveLength(30);
});

test('a task is varied as a task', () => {
  expect(variationsOf('bake sourdough', 'en')).toContain('how to bake sourdough');
  const variations = variationsOf('how to bake sourdough', 'en');
  expect(variations).toContain('best way to bake sourdough');
  expect(
    variations.filter((phrase) => /how to .*how to|best how|^how to bake sourdough$/.test(phrase)),
  ).toEqual([]);
});

test('a word that the seed has is not added again', () => {
  expect(
    variationsOf('best yoga tips for kids', 'en').filter((phrase) =>
      /best best|tips.*tips| for .* for /.test(phrase),
    ),
  ).toEqual([]);
});

test.each(['料理', 'ラーメン', '요리', 'йога дома', 'تمارين', 'ทำอาหาร', 'μαγειρική'])(
  'English is not glued to %s',
  (seed) => {
    expect(variationsOf(seed, 'en').join(' ')).not.toMatch(/[a-z]/);
  },
);

test('the chosen language settles what the script cannot', () => {
  expect(variationsOf('料理', 'ja')).toContain('料理 初心者');
  expect(variationsOf('料理', 'zh-Hans')).toContain('料理 教程');
  expect(variationsOf('yoga', 'es')).toContain('yoga para principiantes');
});

test('a seed that names a kind of video gets no second kind, and no clause around it', () => {
  const variations = variationsOf('python tutorial', 'en');
  expect(variations).toContain('python tutorial for beginners');
  expect(variations.filter((phrase) => /guide|review|worth it|get started/.test(phrase))).toEqual([]);
});

test.each([
  ...['en', 'es', 'pt', 'fr', 'de', 'it', 'nl', 'pl', 'tr', 'id', 'vi'].map((language) => ['yoga', language]),
  ...['python tutorial for kids', 'why cats purr', 'how to knit', 'cold brew coffee maker cleaning'].map(
    (seed) => [seed, 'en'],
  ),
  ...['料理', 'ヨガ', '요리', 'йога', 'їжа', 'طبخ', 'آشپزی', 'בישול', 'योग', 'โยคะ', 'μαγειρική'].map(
    (seed) => [seed, 'en'],
  ),
])('%j has ten variations or more with the language %s', (seed, language) => {
  expect(new Set(variationsOf(seed, language)).size).toBeGreaterThanOrEqual(10);
});

test.each([
  ['laptops', true],
  ['yoga mat', true],
  ['cooking', false],
  ['the last of us', false],
])('whether "best" goes before %j: %s', (seed, fits) => {
  expect(variationsOf(seed, 'en').includes(`best ${seed}`)).toBe(fits);
});
