import { NOW } from '@test/builders';
import { RunRig } from '@test/RunRig';

import { unscoredRow } from '@/domain/model/keywordRun';
import { selectCreators } from '@/store/selectors';
import { phraseStarred } from '@/store/slices/shortlist';
import { DAY_MS } from '@/utils/time';

import { movementOf } from '../list/movement';
import { SHORTLIST } from '../run/KeywordRuns';

let rig;
const items = () => Object.values(rig.app.store.getState().shortlist);
const movements = () =>
  items().map((item) => movementOf(item, selectCreators(rig.app.store.getState()).live));

async function refresh() {
  const [cost, before] = [rig.app.runs.costToScore(items()), rig.api.count('search')];
  rig.app.runs.score(SHORTLIST, items());
  await rig.app.runs.settled();
  return { cost, spent: rig.api.count('search') - before };
}

beforeEach(async () => {
  rig = await RunRig.create();
  for (const [phrase, region] of [
    ['yoga', 'US'],
    ['ヨガ', 'JP'],
  ]) {
    const row = unscoredRow({ phrase, origin: 'typed' });
    rig.app.dispatch(
      phraseStarred({ source: 'live', locale: { region, language: 'en' }, row, starredAt: NOW }),
    );
  }
});

test('phrases starred before they were scored are scored in their own regions, at the stated cost', async () => {
  expect(await refresh()).toEqual({ cost: 2, spent: 2 });
  expect(rig.api.log.flatMap(({ params }) => params.regionCode ?? []).sort()).toEqual(['JP', 'US']);
  expect(items().map(({ row }) => row.evidence.top.length)).toEqual([10, 10]);
  expect([await refresh(), movements()]).toEqual([{ cost: 0, spent: 0 }, [undefined, undefined]]);
});

test('a later refresh shows what moved, and one that fails loses nothing', async () => {
  await refresh();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS / 2);
  const before = items();
  rig.api.intervene = () => 'drop';
  await refresh();
  expect([items(), rig.app.runs.state(SHORTLIST).cause]).toEqual([before, 'offline']);

  rig.api.intervene = () => undefined;
  for (const video of rig.api.catalogue.search('yoga')) video.views += 9_000_000;
  expect(await refresh()).toEqual({ cost: 2, spent: 2 });
  expect(movements()).toEqual([expect.stringMatching(/^Opportunity\s▲\d+ · Vol\s▲9000$/), 'No change']);
});
