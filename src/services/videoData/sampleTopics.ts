import { listOf } from '@/utils/collections';

export interface SampleTopic {
  seed: string;
  /** "_" stands for the seed. */
  phrases: string[];
  broadTags: string[];
  /** Largest first. */
  channels: string[];
}

/** Everything here is invented. */
export const SAMPLE_TOPICS: SampleTopic[] = [
  {
    seed: 'home workout',
    phrases:
      listOf(`_ for beginners, _ for seniors, _ no equipment, full body _, _ for back pain, quiet _, _ with bands,
      10 minute _, _ for weight loss, morning _, _ with dumbbells, low impact _, _ for abs, _ for legs, cardio _,
      _ for men, _ for women, _ plan, _ for small spaces, standing _, chair _, _ for runners, postnatal _, _ mistakes,
      _ for posture, kettlebell _, evening _, _ for teens, _ warm up, upper body _, _ challenge, _ for bad knees,
      pilates _, _ for desk workers, _ motivation, _ stretching`),
    broadTags: listOf('fitness, exercise at home, strength training, follow along, mobility, bodyweight'),
    channels: listOf(
      `Hallway Athletics, Rug and Reps, Kitchen Timer Fit, Stairwell Strong, Slow Burn Studio, Doorframe Gym,
      Spare Room Club, Soup Can Curls, Quiet Floor Crew, Ten Tile Trainer`,
    ),
  },
  {
    seed: 'sourdough bread',
    phrases:
      listOf(`_ for beginners, _ starter, no knead _, whole wheat _, _ scoring, _ without dutch oven, overnight _,
      same day _, rye _, _ shaping, gluten free _, _ mistakes, _ schedule, open crumb _, sandwich _, _ hydration, spelt _,
      _ in a loaf pan, seeded _, _ proofing, dense _, _ in winter, cheddar _, _ storage, _ tools, small batch _,
      cinnamon _, _ crust, olive _, _ science, _ with a mixer, chocolate _, _ flour, soft _, _ rolls, _ tips`),
    broadTags: listOf('baking, homemade bread, wild yeast, artisan loaf, fermentation, levain'),
    channels: listOf(
      `Crumb Almanac, Warm Shelf Bakery, Ninth Loaf, Slow Rise Society, Floury Apron Lab, Oven Light Diary,
      Banneton Hour, Tea Towel Baker, Jam Jar Levain, Sunday Heel`,
    ),
  },
  {
    seed: 'phone photography',
    phrases:
      listOf(`_ for beginners, night _, _ tips, portrait _, _ editing, food _, street _, _ composition, macro _,
      _ lighting, travel _, product _, _ settings, _ apps, black and white _, _ accessories, landscape _, _ mistakes,
      pet _, long exposure _, _ at concerts, _ in raw, sunset _, _ ideas, wedding _, _ in the rain, _ lenses, winter _,
      _ poses, architecture _, _ for kids, underwater _, _ challenge, minimalist _, _ of stars, _ printing`),
    broadTags: listOf('mobile camera, photo tips, smartphone photos, camera tricks, golden hour, photo walk'),
    channels: listOf(
      `Pocket Aperture, Thumb Shutter, Third Line Grid, Camera Roll Club, Lens Smudge, Bus Window Shots,
      Tiny Sensor School, Low Battery Light, Pinch Zoomer, Puddle Mirror`,
    ),
  },
];

export const TITLE_PATTERNS = listOf(`_: Start Here, _ (Step by Step), My Honest Take: _, _ | 7 Simple Steps,
  _: What Finally Worked, _ | The Complete Guide, _ (I Tried It for 30 Days), A Calm Look: _`);
