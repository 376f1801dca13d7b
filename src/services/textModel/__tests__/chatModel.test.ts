import { modelReply } from '@test/loopbackApi';
import { testApi } from '@test/testApp';
import fc from 'fast-check';

import { createChatModel } from '../chatModel';
import { parseAnswer } from '../parseAnswer';

const LIST = '{"items": ["one two", "three"]}';

describe('parseAnswer', () => {
  test.each([
    [LIST],
    ['["one two","three"]'],
    [`<think>Like ["a", "b", "c"]</think>\n${LIST}`],
    [`Here you go:\n\`\`\`json\n${LIST}\n\`\`\``],
    ['{"items": ["one two", "three", "fo'],
    ['Sure!\n1. "one two"\r\n2) **three**'],
    ['["1. “one two”", "- three"]'],
  ])('reads %j', (answer) => expect(parseAnswer(answer)).toEqual(['one two', 'three']));

  test('keeps a number that belongs to the phrase', () => {
    const phrases = ['10 minute workout', '1.21 update', '100 days', '5:2 diet'];
    expect(parseAnswer(JSON.stringify(phrases))).toEqual(phrases);
  });

  test.each(['', 'I cannot help with that.', '<think>Perhaps ["a", "b"]', '{"items": []}'])(
    'finds no list in %j',
    (answer) => {
      expect(parseAnswer(answer)).toEqual([]);
    },
  );

  test('an answer cut anywhere gives only whole items', () => {
    const items = fc.array(fc.stringMatching(/^[a-z料][a-z料,\][\\]{0,12}$/), { minLength: 1 });
    fc.assert(
      fc.property(items, fc.nat(), (list, cut) => {
        const json = JSON.stringify({ items: list });
        const read = parseAnswer(json.slice(0, cut % (json.length + 1)));
        expect(read).toEqual(list.slice(0, read.length));
        expect(parseAnswer(json)).toEqual(list);
      }),
    );
  });

  test('any text gives only non-empty single lines', () => {
    fc.assert(
      fc.property(fc.constantFrom('', '["', '1. '), fc.string({ unit: 'binary' }), (start, rest) => {
        expect(parseAnswer(start + rest).filter((item) => !/^\S(.*\S)?$/.test(item))).toEqual([]);
      }),
    );
  });
});

describe('the client', () => {
  let api;
  const ask = (key = '', timeoutMs = undefined) =>
    createChatModel({ url: `${api.origin}/v1`, name: 'small' }, key, timeoutMs).complete('A prompt');
  beforeEach(async () => {
    api = await testApi();
  });

  test('sends its key as a bearer token, and none when it has none', async () => {
    await ask('model-key');
    await ask();
    expect(api.log.map(({ headers }) => headers.authorization)).toEqual(['Bearer model-key', undefined]);
  });

  test('tries once more without the schema after a 400', async () => {
    api.intervene = ({ body }) =>
      body.includes('json_schema') ? [400, { error: 'unsupported' }] : modelReply(LIST);
    expect(await ask()).toEqual(['one two', 'three']);
    expect(api.log).toHaveLength(2);
  });

  test('takes an answer left in the reasoning, but not thinking aloud', async () => {
    api.intervene = () => modelReply('', { reasoning_content: LIST });
    expect(await ask()).toEqual(['one two', 'three']);
    api.intervene = () => modelReply('', { reasoning_content: 'The user wants ["a", "b"]' });
    await expect(ask()).rejects.toMatchObject({ problem: 'unreadable' });
  });

  test.each([
    [[401, {}], 'keyRefused'],
    [[404, {}], 'notFound'],
    [[503, { error: { message: 'Loading' } }], 'failed'],
    [[200, '<html>'], 'unreadable'],
  ])('names the cause of %j', async (reply, problem) => {
    api.intervene = () => reply;
    await expect(ask()).rejects.toMatchObject({ problem });
  });

  test('gives up on a server that never answers', async () => {
    api.intervene = () => new Promise(() => {});
    await expect(ask('', 50)).rejects.toMatchObject({ problem: 'unreachable' });
  });
});
