import { DATA_KEY } from '@test/builders';
import { testApi, testApp } from '@test/testApp';

import { selectSearchesLeft } from '@/store/selectors';

import { DataKeyForm, saveDataKey, saveModel } from '../connections';

test.each([
  'key=abc123',
  'API_KEY="abc123"',
  'API key: abc123',
  'API key abc123',
  'Your API key is: abc123',
  'Secret key: abc123',
  ' “abc\n123” ',
  "export OPENAI_API_KEY='abc123' # mine",
  'const apiKey = `abc123`;',
  '{ "apiKey": "abc123", "other": 1 }',
  '"Authorization: Bearer abc123"',
  'https://example.com/v3/search?part=id&key=abc123&q=yoga',
])('%j is the key abc123', (key) => expect(DataKeyForm.parse({ key })).toEqual({ key: 'abc123' }));

test.each(['key-abc_123', 'abcKey==', 'abckey=', 'id:abc.123'])('%j is a key as it stands', (key) =>
  expect(DataKeyForm.parse({ key })).toEqual({ key }),
);

test.each([
  [[DATA_KEY], 99],
  [['', DATA_KEY], 99],
  [['another-key'], 100],
  [['', 'another-key'], 100],
  [['another-key', '', DATA_KEY], 99],
])('after one search, saving the keys %j in turn leaves %i', async (keys, left) => {
  const app = await testApp({ api: await testApi() });
  await app.services.videoData.live.search({ phrase: 'yoga', locale: { region: 'US', language: 'en' } });
  for (const key of keys) await app.dispatch(saveDataKey(key));
  expect(selectSearchesLeft(app.store.getState(), Date.now())).toBe(left);
});

test('a model’s key is not stored until its address is', async () => {
  const app = await testApp();
  await app.dispatch(saveModel({ url: 'https://one.invalid/v1', name: 'small', key: 'first' }));
  expect(app.services.secrets.get('modelKey')).toBe('first');

  app.storage.diesAfter = app.storage.writes;
  const saving = app.dispatch(saveModel({ url: 'https://two.invalid/v1', name: 'small', key: 'second' }));
  await expect(saving).rejects.toThrow('not saved');
  expect(app.services.secrets.get('modelKey')).toBe('');
});
