import { capitalize } from '@/utils/text';

import { inTitleCase } from '../language/prose';
import { indexText, shareFound, termsOf } from '../language/words';

test.each([
  ['vitamin e oil', ['vitamin', 'e', 'oil']],
  ['vitamin a', ['vitamin', 'a']],
  ['acrylic pour', ['acrylic', 'pour']],
  ['how to bake a cake', ['bake', 'cake']],
  ['yoga en casa', ['yoga', 'casa']],
])('the terms of %j are %j', (phrase, terms) => expect(termsOf(phrase)).toEqual(terms));

const share = (phrase, title) => shareFound(termsOf(phrase), indexText(title));

test.each([
  ['طبخ', 'أسرار الطبخ'],
  ['قهوة', 'تحضير القهوة'],
  ['القهوة', 'قهوه تركية'],
  ['وصفة', 'أسهل الوصفات'],
  ['الطبخ', 'أدوات للطبخ'],
  ['کتاب', 'بهترین کتابها'],
  ['бетон', 'Как залить пол бетоном'],
  ['рецепт', 'Простые рецепты'],
  ['йога', 'Занимаюсь йогой'],
  ['вправа', "П'ять вправ із гантелями"],
  ['книга', 'Книгите на годината'],
  ['модель', 'Новые модели'],
  ['kahve', 'Türk kahvesi'],
  ['kadın', 'KADIN SAĞLIĞI'],
  ['kitap', 'Yılın kitabı'],
  ['araba', 'En ucuz arabalar'],
  ['tarifleri', 'Kek tarifi'],
  ['אופנוע', 'בלימה נכונה באופנוע'],
  ['מתכון', 'המתכונים של סבתא'],
  ['עוגה', 'עוגת שוקולד'],
  ['συνταγή', 'ΕΥΚΟΛΕΣ ΣΥΝΤΑΓΕΣ'],
  ['किताब', 'अच्छी किताबें'],
  ['சமையல்', 'சமையலில் புதுமை'],
  ['fußball', 'FUSSBALL HEUTE'],
  ['rezept', 'Schnelle Rezepte'],
  ['buch', 'Meine Bücher'],
  ['canción', 'Canciones infantiles'],
  ['pão', 'Pães caseiros'],
  ['cheval', 'Les chevaux'],
  ['ricetta', 'Ricette veloci'],
  ['recept', 'Snelle recepten'],
  ['bil', 'Bilar på vintern'],
  ['kahvi', 'Kahvin keitto'],
  ['przepis', 'Proste przepisy'],
  ['kawa', 'Jak parzyć kawę'],
  ['kutya', 'Kutyák a parkban'],
  ['masak', 'Cara memasak nasi'],
  ['nodejs', 'Node.js in one hour'],
  ['node.js', 'NodeJS in one hour'],
  ['skin care', 'My skincare shelf'],
  ['esports', 'E-Sports final'],
  ['iphone17', 'iPhone 17 unboxed'],
  ['iphone 17', 'iPhone17 unboxed'],
  ['10 min yoga', '10 Minute Yoga'],
  ['10 minutes yoga', '10min Yoga'],
  ['baking', 'How to bake'],
  ['puppies', 'A new puppy'],
  ['簡単 料理', '超簡単に作れる料理'],
])('%j is found in %j', (phrase, title) => expect(share(phrase, title)).toBe(1));

test.each([
  ['java', 'JavaScript in one hour'],
  ['art', 'How to start a party'],
  ['c#', 'C++ in one hour'],
  ['c', 'C++ in one hour'],
  ['car', 'Carpet care cards'],
  ['plan', 'Planet plant plane'],
  ['pasta', 'How to paste'],
  ['news', 'A new phone'],
  ['animation', 'Animals of the north'],
  ['engine', 'Engineering degree'],
  ['vegan', 'Las Vegas hotels'],
  ['summer', 'Climate summit'],
  ['pet', 'Peter and the café'],
  ['модем', 'Новые модели'],
  ['ทำอาหาร', 'การเดินทาง'],
  ['кот', 'Который час'],
  ['стол', 'Столица мира'],
  ['kar', 'Türk kartalı'],
  ['حب', 'حبل طويل'],
])('%j is not found in %j', (phrase, title) => expect(share(phrase, title)).toBe(0));

test.each([
  ['tr', 'izmir', 'İzmir'],
  ['en', 'iğne', 'İğne'],
  ['en', 'iron', 'Iron'],
])('in %s, %j takes the capital of %j', (language, word, right) =>
  expect(capitalize(word, language)).toBe(right),
);

test.each([
  ['HOW TO FIX A TAP', 'How to Fix a Tap'],
  ['ДОМАШНЯЯ ЙОГА', 'Домашняя Йога'],
  ['RTX 5090 REVIEW', 'RTX 5090 Review'],
  ['GTA VI', 'GTA VI'],
  ['AWS EC2', 'AWS EC2'],
])('%j is titled %j', (typed, title) => expect(inTitleCase(typed)).toBe(title));
