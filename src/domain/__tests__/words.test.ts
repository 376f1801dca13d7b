import { inTitleCase } from '../language/prose';
import { termsOf } from '../language/words';

test.each([
  ['vitamin e oil', ['vitamin', 'e', 'oil']],
  ['vitamin a', ['vitamin', 'a']],
  ['acrylic pour', ['acryl', 'pour']],
  ['how to bake a cake', ['bake', 'cake']],
  ['yoga en casa', ['yoga', 'casa']],
])('the terms of %j are %j', (phrase, terms) => expect(termsOf(phrase)).toEqual(terms));

test.each([
  ['HOW TO FIX A TAP', 'How to Fix a Tap'],
  ['ДОМАШНЯЯ ЙОГА', 'Домашняя Йога'],
  ['RTX 5090 REVIEW', 'RTX 5090 Review'],
  ['GTA VI', 'GTA VI'],
  ['AWS EC2', 'AWS EC2'],
])('%j is titled %j', (typed, title) => expect(inTitleCase(typed)).toBe(title));
