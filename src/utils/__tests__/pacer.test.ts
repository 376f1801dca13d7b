import { createPacedMap } from '../pacer';

afterEach(() => jest.restoreAllMocks());

test('work gives way once a slice of time has gone by, counted across calls', async () => {
  let clock = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => clock);
  const events = [];
  const work = (item) => {
    clock += 4;
    events.push(item);
    return item * 2;
  };
  const pacedMap = createPacedMap();
  setTimeout(() => events.push('drawn'), 0);

  expect([await pacedMap([1, 2], work), await pacedMap([3, 4], work)].flat()).toEqual([2, 4, 6, 8]);
  expect(events).toEqual([1, 2, 3, 'drawn', 4]);
});
