import { testApp } from '@test/testApp';

import { createFixedModel } from '@/services/textModel/fixedModel';

import { modelIdeas } from '../ideas/modelIdeas';

test("the model's phrases are distinct whatever their case and spacing, and an unusable answer is a failure", async () => {
  const { cache } = (await testApp()).services;
  const ask = (answer) => modelIdeas({ model: createFixedModel(answer), cache }, 'yoga', 'en');
  await expect(ask(null)).rejects.toThrow('did not answer');
  await expect(ask(['Yoga', 'x'])).rejects.toThrow('not a list');
  const ideas = await ask(['Yoga  Mat', 'yogamat', 'YOGA', 'ヨガ　初心者', 'ヨガ初心者', 'y'.repeat(101)]);
  expect(ideas.map(({ phrase }) => phrase)).toEqual(['yoga mat', 'ヨガ 初心者']);
});
