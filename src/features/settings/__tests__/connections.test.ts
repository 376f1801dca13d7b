import { DATA_KEY } from '@test/builders';
import { testApi, testApp } from '@test/testApp';

import { selectSearchesLeft } from '@/store/selectors';

import { saveDataKey, saveModel } from '../connections';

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
