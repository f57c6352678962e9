import type { TroubleEntry } from './types';

export const BREAD_ENTRIES: TroubleEntry[] = [
  {
    id: 'dense-bread',
    category: 'bread',
    title: 'Dense bread',
    symptoms: 'A heavy, low loaf with a tight crumb. It feels like a brick for its size.',
    causes: [
      'The dough didn’t ferment for long enough.',
      'The yeast or starter was weak.',
      'There was too much flour, or too little gluten to hold the gas.',
    ],
    fixes: [
      'Go by the dough, not the clock: wait until it is puffy and has grown by at least half.',
      'Use a starter at its peak, or check that your yeast foams in warm water.',
      'Weigh the flour, and knead or fold until a piece stretches thin without tearing.',
    ],
    free: true,
  },
  {
    id: 'dough-wont-rise',
    category: 'bread',
    title: 'Dough won’t rise',
    symptoms:
      'Hours after mixing, the dough hasn’t grown and shows few bubbles. It didn’t rise at all, or is rising very slowly.',
    causes: [
      'The yeast is old, or hot liquid killed it. It dies at about 60 °C (140 °F).',
      'The kitchen is cold.',
      'A lot of sugar, salt or butter is slowing it down.',
    ],
    fixes: [
      'Stir the yeast into water at 40 °C (105 °F) with a pinch of sugar. If there is no foam in 10 minutes, replace it.',
      'Move the dough somewhere at about 26 °C (79 °F) and give it more time.',
      'Keep salt near 2% of the flour weight, and allow rich doughs up to twice as long.',
    ],
    free: true,
  },
  {
    id: 'gummy-crumb',
    category: 'bread',
    title: 'Gummy crumb',
    symptoms:
      'The inside is wet, doughy or sticky and smears the knife, though the crust looks done.',
    causes: [
      'The loaf came out before the middle was baked.',
      'It was sliced while warm.',
      'The dough was underproofed.',
    ],
    fixes: [
      'Bake lean loaves to about 96 °C (205 °F) inside, and soft enriched ones to 88 °C (190 °F).',
      'Cool it on a rack for 2 hours. Give rye a full day.',
      'Let the first rise run longer next time.',
    ],
    free: false,
  },
  {
    id: 'loaf-spreads-flat',
    category: 'bread',
    title: 'Loaf spreads flat',
    symptoms:
      'The dough slumps when turned out and bakes wide like a pancake, with no oven spring.',
    causes: [
      'It overproofed and the gluten weakened.',
      'The flour couldn’t hold that much water.',
      'The shaping left no tension in the surface.',
    ],
    fixes: [
      'Bake when a gentle poke springs back slowly and leaves a slight dent.',
      'Lower the hydration by 5 points, or use a stronger flour.',
      'Preshape, rest for 20 minutes, then shape tightly and proof in the fridge.',
    ],
    free: false,
  },
  {
    id: 'loaf-bursts-at-the-side',
    category: 'bread',
    title: 'Loaf bursts at the side',
    symptoms:
      'The crust splits or blows out along the side or base, and the cuts barely open into an ear.',
    causes: [
      'The loaf was underproofed.',
      'The cuts were too shallow.',
      'A dry oven set the crust before the loaf finished growing.',
    ],
    fixes: [
      'Proof for 20 to 30 minutes longer.',
      'Score about 1 cm (½ in) deep in one firm stroke.',
      'Bake under a lid or with steam for the first 20 minutes.',
    ],
    free: false,
  },
  {
    id: 'pale-crust',
    category: 'bread',
    title: 'Pale crust',
    symptoms: 'The bread is baked through but looks dull, white or grey and won’t brown.',
    causes: [
      'The oven runs cool.',
      'There was no steam early on.',
      'The dough fermented so long that the yeast used up its sugars.',
    ],
    fixes: [
      'Preheat for 45 minutes and check with an oven thermometer.',
      'Start with steam, then finish uncovered until deep brown.',
      'Shorten the rise, or let it happen somewhere cooler.',
    ],
    free: false,
  },
  {
    id: 'tunnels-in-the-loaf',
    category: 'bread',
    title: 'Tunnels in the loaf',
    symptoms: 'A few huge holes in a tight crumb, or a gap just under the top crust.',
    causes: [
      'The first rise was too short.',
      'Air or loose flour was folded in while shaping.',
      'The surface dried out during the proof.',
    ],
    fixes: [
      'Ferment until small bubbles show all through the dough.',
      'Pat out the large bubbles and brush off flour before you shape.',
      'Keep the dough covered until it goes in the oven.',
    ],
    free: false,
  },
  {
    id: 'burnt-base',
    category: 'bread',
    title: 'Burnt base',
    symptoms:
      'The bottom of the loaf is black, thick or too hard to cut while the top looks right.',
    causes: [
      'The pot or stone sits too near the element.',
      'Dark cast iron passes on heat very quickly.',
    ],
    fixes: [
      'Move up a shelf and put an empty tray on the shelf below.',
      'Lower the oven by 20 °C (35 °F) when the lid comes off, or finish the loaf on the bare rack.',
    ],
    free: false,
  },
  {
    id: 'sluggish-starter',
    category: 'bread',
    title: 'Sluggish starter',
    symptoms:
      'A sourdough starter that won’t double, smells of acetone or collects grey liquid on top.',
    causes: [
      'It runs out of food between feeds and turns too acidic.',
      'It is kept too cold.',
      'It is less than two weeks old.',
    ],
    fixes: [
      'Keep 10 g and feed it 50 g each of flour and water, with some rye or wholemeal. Feed again once it peaks.',
      'Keep it at about 26 °C (79 °F), and bake once it doubles reliably.',
      'If you see fuzzy mould or pink or orange streaks, throw it out and start again.',
    ],
    free: false,
  },
];
