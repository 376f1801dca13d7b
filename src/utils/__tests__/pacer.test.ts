import { Pacer } from '../pacer';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['loops', async (pacer, work) => [await pacer.map([1, 2], work), await pacer.map([3, 4], work)].flat()],
  [
    'overlapping calls',
    (pacer, work) => Promise.all([1, 2, 3, 4].map((item) => pacer.run(() => work(item)))),
  ],
])('work gives way once a slice of time has gone by, counted across %s', async (_name, doAll) => {
  let clock = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => clock);
  const events = [];
  const work = (item) => {
    clock += 4;
    events.push(item);
    return item * 2;
  };
  setTimeout(() => events.push('drawn'), 0);

  expect(await doAll(new Pacer(), work)).toEqual([2, 4, 6, 8]);
  expect(events).toEqual([1, 2, 3, 'drawn', 4]);
});
