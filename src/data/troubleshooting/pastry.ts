import type { TroubleEntry } from './types';

export const PASTRY_ENTRIES: TroubleEntry[] = [
  {
    id: 'soggy-bottom',
    category: 'pastry',
    title: 'Soggy bottom',
    symptoms: 'The base of a pie or tart is wet, pale and raw under the filling.',
    causes: [
      'The crust didn’t get enough heat from below.',
      'The filling soaked in before the pastry set.',
    ],
    fixes: [
      'Use a metal tin on a preheated tray, low in the oven.',
      'Blind bake until golden, then seal with egg white and bake 2 minutes more.',
      'Drain or precook juicy fruit, and fill just before baking.',
    ],
    free: true,
  },
  {
    id: 'pastry-shrinks',
    category: 'pastry',
    title: 'Pastry shrinks',
    symptoms: 'The sides of the pie crust or tart case slump and pull away from the tin.',
    causes: [
      'The dough was stretched to fit.',
      'It had no time to rest.',
      'Nothing held the sides up.',
    ],
    fixes: [
      'Ease it into the corners, and leave an overhang to trim after baking.',
      'Chill the lined tin for at least 30 minutes.',
      'Fill it to the rim with baking beans.',
    ],
    free: false,
  },
  {
    id: 'tough-pastry',
    category: 'pastry',
    title: 'Tough pastry',
    symptoms: 'The pie crust is hard and leathery, not short or flaky.',
    causes: ['Too much water or handling built up gluten.', 'The butter melted into the flour.'],
    fixes: [
      'Add iced water a spoonful at a time, and stop when the dough holds together.',
      'Leave pea-sized pieces of butter, and chill the dough whenever it softens.',
    ],
    free: false,
  },
  {
    id: 'butter-leaks-from-croissants',
    category: 'pastry',
    title: 'Butter leaks from croissants',
    symptoms: 'Croissants or puff pastry sit in a pool of fat and bake bready, without layers.',
    causes: [
      'They were underproofed, or proofed somewhere warm enough to melt the butter.',
      'The butter shattered or smeared during rolling.',
      'The oven was too cool.',
    ],
    fixes: [
      'Proof below 27 °C (80 °F) until they wobble and the layers show.',
      'Roll when the butter is cool but bends, and chill for 30 minutes between folds.',
      'Start the bake at 200 °C (400 °F).',
    ],
    free: false,
  },
  {
    id: 'choux-collapses',
    category: 'pastry',
    title: 'Choux collapses',
    symptoms: 'Éclairs or profiteroles puff up, then deflate and turn soft and flat.',
    causes: [
      'The shells were still wet inside.',
      'Too much egg made the paste runny.',
      'The oven door was opened early.',
    ],
    fixes: [
      'Bake until deep golden, pierce each shell and dry for 5 minutes more.',
      'Add egg gradually, until the paste hangs from the spoon in a V.',
      'Keep the door shut for the first 20 minutes.',
    ],
    free: false,
  },
  {
    id: 'runny-pie-filling',
    category: 'pastry',
    title: 'Runny pie filling',
    symptoms: 'The fruit is soupy and juice floods the dish when you cut a slice.',
    causes: [
      'The filling never boiled, so the starch didn’t thicken.',
      'There was too little thickener.',
      'The pie was cut while warm.',
    ],
    fixes: [
      'Bake until the juices bubble in the centre, covering the edge if it darkens.',
      'Use about 1 tbsp of cornstarch per cup of berries, and less for apples.',
      'Cool the pie for 4 hours.',
    ],
    free: false,
  },
  {
    id: 'weeping-meringue',
    category: 'pastry',
    title: 'Weeping meringue',
    symptoms: 'Beads of syrup form on top, or a sticky, wet layer collects underneath.',
    causes: [
      'The sugar didn’t dissolve.',
      'The meringue went onto a cold filling.',
      'The air is humid.',
    ],
    fixes: [
      'Add caster sugar a spoonful at a time, and whisk until you can’t feel any grains.',
      'Spread it over hot filling, right out to the crust.',
      'Serve a meringue pie the same day, and keep crisp meringues airtight.',
    ],
    free: false,
  },
];
