import { upload } from '@test/builders';
import { RunRig } from '@test/RunRig';

import { selectCreators } from '@/store/selectors';
import { channelSizeTyped } from '@/store/slices/settings';
import { DAY_MS } from '@/utils/time';

import { seedsFromUploads } from '../ideas/seedsFromUploads';
import { refreshMyChannel, saveMyChannel } from '../options/myChannel';
import { scoresOf } from '../scoring/assessment';

let rig;
let video;
let channel;
beforeEach(async () => {
  rig = await RunRig.create();
  video = rig.api.catalogue.search('yoga')[36];
  channel = Object.assign(rig.api.catalogue.channels[36], { subscribers: 5000 });
});

const creators = () => selectCreators(rig.app.store.getState());
const giveChannel = (name = channel.id) => rig.app.dispatch(saveMyChannel({ kind: 'id', name }));
const typeSize = (size) => rig.app.dispatch(channelSizeTyped({ source: 'live', size }));

test.each(['before', 'after'])(
  'a channel given %s a run shows its place in the 50, for no search',
  async (when) => {
    if (when === 'before') await giveChannel();
    const run = await rig.run('yoga, pilates', 'list');
    await giveChannel();
    if (when === 'after')
      await rig.app.runs.findMyPlaces(
        rig.key,
        run.rows.map((row) => ({ ...run, row })),
      );
    const { rows } = await rig.saved();
    const places = (creator) => rows.map(({ evidence }) => scoresOf(evidence, creator).mine);
    expect(places(creators().live)).toEqual([
      { channelId: channel.id, videoId: video.id, place: 37 },
      undefined,
    ]);
    expect([places(creators().sample), rig.api.count('search')]).toEqual([[undefined, undefined], 2]);
  },
);

test('its size is kept current, gives way to one typed later, and stays apart from the sample library', async () => {
  const sizes = () => [creators().live.channelSize, creators().sample.channelSize];
  typeSize(70);
  await giveChannel();
  expect(sizes()).toEqual([5000, 70]);

  channel.subscribers = 6000;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  await rig.app.dispatch(refreshMyChannel());
  expect(sizes()).toEqual([6000, 70]);
  typeSize(80);
  await rig.app.dispatch(refreshMyChannel());
  expect(sizes()).toEqual([80, 80]);
  typeSize(null);
  expect(sizes()).toEqual([6000, null]);
});

test('a channel that hides its count, is not found or cannot be reached loses nothing', async () => {
  channel.subscribers = null;
  typeSize(70);
  await giveChannel();
  await expect(giveChannel('UCnobody')).rejects.toMatchObject({ kind: 'channelNotFound' });
  rig.api.intervene = () => 'drop';
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  await rig.app.dispatch(refreshMyChannel());
  expect(creators().live).toMatchObject({ channelId: channel.id, channelSize: 70 });
});

test('seeds come from what uploads are about, not from the channel’s name', () => {
  const uploads = [
    ['Chair Yoga for Seniors | Ann Bell', 'Ann Bell', 'yoga', 'chair yoga', 'fitness'],
    ['More chair yoga!', 'chair yoga'],
    ['Ann Bell Live'],
    ['Hip Stretches: the five that I do every single morning'],
  ].map(([title, ...tags]) => upload({ title, tags, channelTitle: 'Ann Bell' }));
  expect(seedsFromUploads(uploads, 'en')).toEqual(['chair yoga', 'hip stretches']);
});
