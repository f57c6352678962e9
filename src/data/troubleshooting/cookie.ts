import type { TroubleEntry } from './types';

export const COOKIE_ENTRIES: TroubleEntry[] = [
  {
    id: 'flat-cookies',
    category: 'cookie',
    title: 'Flat cookies',
    symptoms: 'They spread too much into thin, greasy puddles and run into each other.',
    causes: [
      'The butter was too soft or the dough too warm.',
      'There was too little flour for the butter and sugar.',
      'The tray was greased or still hot.',
    ],
    fixes: [
      'Chill the shaped dough for at least 30 minutes.',
      'Bake one as a test. If it runs, mix 1 to 2 tbsp of flour into the rest.',
      'Use baking paper on a cool tray.',
    ],
    free: true,
  },
  {
    id: 'cookies-dont-spread',
    category: 'cookie',
    title: 'Cookies don’t spread',
    symptoms: 'They stay in thick domes or balls, and turn out puffy and cakey.',
    causes: [
      'There was too much flour.',
      'The dough went in straight from the freezer.',
      'The oven set the edges too early.',
    ],
    fixes: [
      'Weigh the flour. A scooped cup can hold a third more than a spooned one.',
      'Let the dough soften for 15 minutes and press it down a little.',
      'Lower the oven by 10 °C (20 °F).',
    ],
    free: false,
  },
  {
    id: 'hard-dry-cookies',
    category: 'cookie',
    title: 'Hard, dry cookies',
    symptoms: 'They are tough or rock hard once cool, when they should be soft and chewy.',
    causes: [
      'They baked for too long.',
      'The dough was mixed hard after the flour went in.',
      'They were left out uncovered.',
    ],
    fixes: [
      'Take them out when the edges are set and the middles still look soft.',
      'Stop mixing as soon as the flour disappears.',
      'Swap some white sugar for brown, and store them in an airtight tin.',
    ],
    free: false,
  },
  {
    id: 'burnt-cookie-bottoms',
    category: 'cookie',
    title: 'Burnt cookie bottoms',
    symptoms: 'Dark or scorched underneath while the tops are still pale or raw.',
    causes: ['The tray is thin or dark.', 'The shelf is too low, or the oven runs hot.'],
    fixes: [
      'Use a heavy, pale tray, or stack two.',
      'Bake one tray at a time in the middle of the oven, and turn it halfway.',
    ],
    free: false,
  },
  {
    id: 'crumbly-cookie-dough',
    category: 'cookie',
    title: 'Crumbly cookie dough',
    symptoms: 'The dough is dry and sandy, and cracks or falls apart when you roll it.',
    causes: [
      'There is too much flour, or the eggs were small.',
      'The dough is too cold, or dried out in the fridge.',
    ],
    fixes: [
      'Work in milk a teaspoon at a time until it holds when squeezed.',
      'Wrap it tightly to chill, and give it 10 minutes on the counter before rolling.',
    ],
    free: false,
  },
  {
    id: 'cut-outs-lose-their-shape',
    category: 'cookie',
    title: 'Cut-outs lose their shape',
    symptoms: 'Stamped biscuits and shortbread puff up, with blurred edges.',
    causes: [
      'The butter was beaten until fluffy.',
      'The recipe has too much baking powder.',
      'The shapes were warm going in.',
    ],
    fixes: [
      'Beat the butter and sugar only until smooth.',
      'Halve the baking powder or leave it out.',
      'Freeze the cut shapes on their tray for 10 minutes.',
    ],
    free: false,
  },
];
