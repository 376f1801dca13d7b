import fc from 'fast-check';

import { channelLinkInput, firstMessage, seedInput, topicInput, videoLinkInput } from '../input/inputs';
import { nearestLocale } from '../language/locales';
import { toPhrase } from '../input/phrase';
import { isSafeAddress, parseModelAddress } from '../input/serverAddress';
import { parseWholeNumber } from '../input/wholeNumber';

const refusalOf = (rule, text) => firstMessage(rule.safeParse(text).error);

describe('a seed', () => {
  test.each([
    '  home   workout \r\n',
    'Home WORKOUT',
    '“home workout”',
    '‘home workout’',
    'ｈｏｍｅ　ｗｏｒｋｏｕｔ',
    'home workout 💪🏽',
    '🏋️‍♀️home\u00A0workout',
    '\u202Bhome work\u00ADout\u202C',
    'home | -workout',
  ])('%j is "home workout"', (typed) => expect(seedInput('en').parse(typed)).toBe('home workout'));

  test.each([
    ['cafe\u0301', 'café'],
    ['ทำอาหาร', 'ทำอาหาร'],
    ['ﾗｰﾒﾝ', 'ラーメン'],
    ['\u200Fتمارين منزلية', 'تمارين منزلية'],
    ['Let’s Play', "let's play"],
    ['t-shirt c++', 't-shirt c++'],
    ['İstanbul', 'istanbul'],
  ])('%j keeps its meaning', (typed, clean) => expect(seedInput('en').parse(typed)).toBe(clean));

  test('has 2 to 60 characters', () => {
    expect(seedInput('en').parse('料理')).toBe('料理');
    expect(seedInput('en').parse('𠮷'.repeat(60))).toHaveLength(120);
    expect(refusalOf(seedInput('en'), ' a ')).toMatch(/at least 2/);
    expect(refusalOf(seedInput('en'), 'a'.repeat(61))).toMatch(/at most 60/);
    expect(refusalOf(seedInput('en'), '???')).toMatch(/letter or digit/);
  });

  test('never holds a search operator, and cleaning it again changes nothing', () => {
    const piece = fc.constantFrom('a', 'É', ' ', '-', '|', '｜', '－', '"', "'", '🔥', '\n', '料');
    fc.assert(
      fc.property(fc.string({ unit: piece }), (text) => {
        expect(toPhrase(text)).not.toMatch(/\||(^| )-/);
        expect(toPhrase(toPhrase(text))).toBe(toPhrase(text));
      }),
    );
  });
});

test('every field refuses a megabyte as too long', () => {
  const huge = 'youtu.be/abcDEF12345 '.repeat(50_000);
  for (const rule of [seedInput('en'), topicInput, videoLinkInput, channelLinkInput])
    expect(refusalOf(rule, huge)).toMatch(/too long/i);
});

test.each([
  ['12000', 12_000],
  ['12,000', 12_000],
  ['12.000', 12_000],
  ['12 000 subs', 12_000],
  ['1,20,000', 120_000],
  ['１２Ｋ', 12_000],
  ['1,2 M', 1_200_000],
  ['٨٥٠', 850],
  ['0', 0],
  ['1.5', null],
  ['-3', null],
  ['lots', null],
])('the number %j is %j', (typed, number) => expect(parseWholeNumber(typed)).toBe(number));

test.each([
  ['https://models.example/v1', true],
  ['http://localhost:11434/v1', true],
  ['http://127.0.0.1:8080', true],
  ['http://[::1]:8080', true],
  ['http://192.168.1.20:1234', true],
  ['http://172.31.0.2', true],
  ['http://studio.local:1234', true],
  ['http://172.32.0.2', false],
  ['http://models.example/v1', false],
  ['http://192.168.1.20.example', false],
  ['http://localhost@models.example', false],
  ['ftp://localhost', false],
])('%s is allowed: %s', (address, allowed) => expect(isSafeAddress(address)).toBe(allowed));

test.each([
  [' localhost:11434 ', 'http://localhost:11434/v1'],
  ['models.example/api/v1/', 'https://models.example/api/v1'],
  ['HTTPS://Models.example/v1/chat/completions', 'https://models.example/v1'],
  ['https://me:pass@models.example', null],
  ['my model', null],
  ['', null],
])('the model address %j is %j', (typed, address) => expect(parseModelAddress(typed)).toBe(address));

test.each([
  ['pt-BR', 'BR', { region: 'BR', language: 'pt' }],
  ['zh-Hant-TW', 'TW', { region: 'TW', language: 'zh-Hant' }],
  ['nb', null, { region: 'US', language: 'no' }],
  ['xx-AQ', 'AQ', { region: 'US', language: 'en' }],
])('a device in %s searches in a locale that YouTube takes', (tag, region, locale) => {
  expect(nearestLocale(tag, region)).toEqual(locale);
});

test.each([
  ['tr', 'Irmak', 'ırmak'],
  ['tr', 'İZMİR', 'izmir'],
  ['tr', 'KADIN SAĞLIĞI', 'kadın sağlığı'],
  ['en', 'KADIN SAĞLIĞI', 'kadın sağlığı'],
  ['en', 'IRON MAN', 'iron man'],
])('with the language %s, %j is searched as %j', (language, typed, searched) => {
  expect(seedInput(language).parse(typed)).toBe(searched);
});
