import { DATA_KEY } from '@test/builders';
import { runLiveSuite } from '@test/live/runLiveSuite';
import { testApi } from '@test/testApp';
import { REFUSALS } from '@test/youtubeErrors';

let api;
beforeEach(async () => {
  api = await testApi();
});

async function runSuite(changes = {}) {
  const lines = [];
  const settings = {
    videoApiUrl: `${api.origin}/youtube/v3`,
    videoApiKey: DATA_KEY,
    modelUrl: `${api.origin}/v1`,
    modelName: 'small',
    modelKey: 'secret-model-key',
    phrase: 'home workout',
    ...changes,
  };
  const passed = await runLiveSuite(settings, (line) => lines.push(line));
  expect(lines.join()).not.toMatch(new RegExp(`${DATA_KEY}|secret-model-key`));
  return { passed, lines, failures: lines.filter((line) => line.startsWith('FAIL')) };
}

test('it states its cost first, then passes every check on two searches', async () => {
  const { passed, lines } = await runSuite();
  expect(lines).toEqual([
    expect.stringMatching(/at most 5 searches/),
    ...Array(9).fill(expect.stringMatching(/^ok /)),
  ]);
  expect([passed, api.count('search')]).toEqual([true, 2]);
});

test('with no key it says what to set, asks nothing and fails', async () => {
  const { passed, lines } = await runSuite({ videoApiKey: '' });
  expect([passed, lines[0], api.log]).toEqual([
    false,
    expect.stringContaining('EXPO_PUBLIC_VIDEO_API_KEY'),
    [],
  ]);
});

test('with no model it skips that check and passes', async () => {
  const { passed, lines } = await runSuite({ modelUrl: '' });
  expect([passed, lines.at(-1)]).toEqual([true, expect.stringMatching(/^skip .*model/)]);
});

test('retries count towards the five searches', async () => {
  api.intervene = ({ method }) =>
    method === 'search' && api.count('search') !== 3 ? REFUSALS.serverFault : undefined;
  const { passed } = await runSuite();
  expect([passed, api.count('search')]).toEqual([false, 5]);
});

test.each([
  ['A search: Daily data limit', ({ method }) => method === 'search', REFUSALS.searchesSpent],
  ['Its second page', ({ params }) => params.pageToken, [200, { pageInfo: { totalResults: 1 } }]],
  [
    'Videos with their length',
    ({ params }) => params.id?.includes(',') && !params.fields.includes('description'),
    [200, {}],
  ],
  ['A channel by handle', ({ params }) => params.forHandle, [200, {}]],
  ['Its uploads', ({ method }) => method === 'playlistItems', REFUSALS.noPlaylist],
  ['A missing video', ({ params }) => params.id === '00000000000' && params.key === DATA_KEY, 'drop'],
  ['A bad key', ({ params }) => params.key === 'invalid', [200, {}]],
  ['A model’s list: The model server refused the key', ({ method }) => method === 'model', [401, {}]],
])('a service that breaks one promise fails only "%s"', async (failure, isBroken, reply) => {
  api.intervene = (request) => (isBroken(request) ? reply : undefined);
  const { passed, failures } = await runSuite();
  expect([passed, failures]).toEqual([false, [expect.stringContaining(failure)]]);
});
