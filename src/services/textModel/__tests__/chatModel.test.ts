import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { listen } from '@test/listen';
import { modelReply } from '@test/loopbackApi';
import { testApi, testApp } from '@test/testApp';
import fc from 'fast-check';

import { createChatModel } from '../chatModel';
import { parseAnswer } from '../parseAnswer';
import { ModelFailure } from '../types';

const LIST = '{"items": ["one two", "three"]}';

describe('parseAnswer', () => {
  test.each([
    [LIST],
    ['["one two","three"]'],
    [`<think>Like ["a", "b", "c"]</think>\n${LIST}`],
    [`<thought>["a", "b", "c"]</thought>${LIST}`],
    [`<thinking>["a", "b", "c"]</thinking>${LIST}`],
    [`[THINK]["a", "b", "c"][/THINK]${LIST}`],
    ['["1 - one two", "2 - three"]'],
    ['1: one two\n**2. three**'],
    [`Here you go:\n\`\`\`json\n${LIST}\n\`\`\``],
    ['{"items": ["one two", "three", "fo'],
    ['Sure!\n1. "one two"\r\n2) **three**'],
    ['["1. “one two”", "- three"]'],
  ])('reads %j', (answer) => expect(parseAnswer(answer)).toEqual(['one two', 'three']));

  test.each([
    [['10 minute workout', '1.21 update', '100 days', '5:2 diet']],
    [['1 - Minute Plank', '5 - Minute Yoga', '24: Legacy']],
    [['2. Liga Tore', '2. Liga Tabelle']],
    [["'Yoga' vs 'Pilates'", '"Yin" or "Yang"', "'90s hits of the '90s'"]],
    [['What <think> tags do', '*args and **kwargs', '2**8 and 2**16']],
    [['- Breathe\n- Bend', 'One paragraph.\n\nAnother.']],
  ])('leaves %j whole', (items) => expect(parseAnswer(JSON.stringify({ items }))).toEqual(items));

  test.each([
    ["1. 5 - Minute Yoga\n2. 'Don't Stop'", ['5 - Minute Yoga', "Don't Stop"]],
    ['["A raw\nline break"]', ['A raw\nline break']],
  ])('takes only the decoration off %j', (answer, items) => expect(parseAnswer(answer)).toEqual(items));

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

  test('any text gives only trimmed items, none empty', () => {
    fc.assert(
      fc.property(fc.constantFrom('', '["', '1. '), fc.string({ unit: 'binary' }), (start, rest) => {
        expect(parseAnswer(start + rest).filter((item) => !/^\S(.*\S)?$/s.test(item))).toEqual([]);
      }),
    );
  });
});

describe('the client', () => {
  let api;
  const client = (key = '', waitMs = undefined) =>
    createChatModel({ url: `${api.origin}/v1`, name: 'small' }, key, waitMs);
  const ask = (key) => client(key).complete('A prompt');
  beforeEach(async () => {
    api = await testApi();
  });

  test('sends its key as a bearer token, and none when it has none', async () => {
    await ask('model-key');
    await ask();
    expect(api.log.map(({ headers }) => headers.authorization)).toEqual(['Bearer model-key', undefined]);
  });

  test.each([
    ['response_format', [400, { error: 'unsupported' }], []],
    ['response_format', [400, { error: 'No response_format here' }], ['reasoning_effort', 'max_tokens']],
    [
      'reasoning_effort',
      [422, { detail: [{ loc: ['body', 'reasoning_effort'] }] }],
      ['max_tokens', 'response_format'],
    ],
    [
      'max_tokens',
      [400, { error: { message: 'Use max_completion_tokens', param: 'max_tokens' } }],
      ['reasoning_effort', 'response_format', 'max_completion_tokens'],
    ],
  ])('learns that a server refuses %s with %j', async (field, refusal, kept) => {
    api.intervene = ({ body }) => (body.includes(field) ? refusal : modelReply(LIST));
    const { textModel } = (await testApp({ api, withModel: true })).services;
    expect(await textModel().complete('A prompt')).toEqual(['one two', 'three']);
    await textModel().complete('Another');
    const retried = api.log.slice(1).map(({ body }) => Object.keys(JSON.parse(body)));
    expect(retried).toEqual(Array(2).fill(['model', 'messages', ...kept]));
  });

  test('reads an answer in parts, without its thinking', async () => {
    const parts = [
      { type: 'thinking', thinking: [] },
      { type: 'reasoning', text: '["a", "b", "c"]' },
      { type: 'text', text: LIST.slice(0, 15) },
      { type: 'text', text: LIST.slice(15) },
    ];
    api.intervene = () => modelReply(parts);
    expect(await ask()).toEqual(['one two', 'three']);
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
    [[400, [{ error: { message: 'Please pass a valid API key' } }]], 'keyRefused'],
    [[400, { error: { message: 'Invalid model: small' } }], 'notFound'],
    [[400, { error: 'The model `small` does not exist' }], 'notFound'],
    [[429, { error: { code: 'insufficient_quota' } }], 'noCredit'],
    [[400, { error: 'Your credit balance is too low' }], 'noCredit'],
    [[402, {}], 'noCredit'],
    [[429, { error: 'Rate limit reached. See your billing page' }], 'busy'],
    [[503, { error: 'Model small is currently loading' }], 'loading'],
    [[500, { error: 'error loading model: out of memory' }], 'failed'],
    [[200, '<html>'], 'unreadable'],
  ])('names the cause of %j', async (reply, problem) => {
    api.intervene = () => reply;
    await expect(ask()).rejects.toMatchObject({ problem });
    expect(api.log).toHaveLength(1);
  });
});

describe('with a model that is still loading', () => {
  let server, lines, model;
  const lineNumber = async (number) => {
    while (lines.length < number) await sleep(5);
    return lines[number - 1];
  };
  beforeEach(async () => {
    lines = [];
    server = await listen((_request, response) => lines.push(response));
    model = createChatModel({ url: server.origin, name: 'large' }, '');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
    server.close();
  });

  test('callers stop waiting, but the first request stays open so that loading can finish', async () => {
    const run = new AbortController();
    const first = model.complete('One', run.signal).catch((failure) => failure.problem);
    await lineNumber(1);
    const second = model.complete('Two').catch((failure) => failure.problem);
    const secondClosed = once(await lineNumber(2), 'close');
    jest.advanceTimersByTime(20_000);
    expect([await first, await second]).toEqual(['slow', 'slow']);
    run.abort();
    await secondClosed;

    const third = model.complete('Three');
    (await lineNumber(3)).end(JSON.stringify(modelReply(LIST)[1]));
    expect(await third).toEqual(['one two', 'three']);
    expect(lines[0].closed).toBe(false);
  });

  test('a caller that cancels hangs up', async () => {
    const test = new AbortController();
    const answer = model.complete('One', test.signal);
    const closed = once(await lineNumber(1), 'close');
    test.abort();
    await expect(answer).rejects.toBeInstanceOf(ModelFailure);
    await closed;
  });
});
