import type { TroubleEntry } from './types';

export const CAKE_ENTRIES: TroubleEntry[] = [
  {
    id: 'sunken-cake',
    category: 'cake',
    title: 'Sunken cake',
    symptoms: 'It rose, then sank or collapsed in the middle, leaving a damp dip.',
    causes: [
      'The centre wasn’t set when it came out.',
      'The oven door was opened early.',
      'Too much baking powder or soda raised it faster than it could set.',
    ],
    fixes: [
      'Bake until the centre springs back and a skewer comes out clean.',
      'Keep the door shut for the first three quarters of the time.',
      'Level your spoons. Most cakes need only 1 to 1¼ tsp of baking powder per cup of flour.',
    ],
    free: true,
  },
  {
    id: 'dry-cake',
    category: 'cake',
    title: 'Dry cake',
    symptoms: 'The sponge is crumbly and tastes stale on the day it was baked.',
    causes: [
      'It was overbaked, or the oven runs hot.',
      'There was too much flour or cocoa.',
      'The tin was wider than the recipe’s.',
    ],
    fixes: [
      'Start checking 5 to 10 minutes early. A few moist crumbs on the skewer are fine.',
      'Weigh the dry ingredients.',
      'To save this one, brush it with a syrup of equal parts sugar and water.',
    ],
    free: true,
  },
  {
    id: 'domed-or-cracked-cake',
    category: 'cake',
    title: 'Domed or cracked cake',
    symptoms: 'The top rises to a peak and splits like a volcano.',
    causes: [
      'The oven was too hot, so the edge set while the middle kept rising.',
      'The tin was too small.',
      'The batter was overmixed.',
    ],
    fixes: [
      'Lower the oven by 15 °C (25 °F) and bake a little longer.',
      'Fill tins no more than two thirds, and wrap them in damp baking strips.',
      'Fold in the flour just until smooth.',
    ],
    free: false,
  },
  {
    id: 'heavy-rubbery-cake',
    category: 'cake',
    title: 'Heavy, rubbery cake',
    symptoms: 'A dense, tough sponge, often with a gummy streak near the base.',
    causes: [
      'The butter and sugar weren’t creamed enough.',
      'The batter was beaten after the flour went in.',
      'The baking powder is stale.',
    ],
    fixes: [
      'Cream soft butter and sugar for 3 to 5 minutes, until pale.',
      'Add the flour on the lowest speed or by hand.',
      'Drop a little baking powder in hot water. Replace it if it doesn’t fizz.',
    ],
    free: false,
  },
  {
    id: 'cake-sticks-to-the-tin',
    category: 'cake',
    title: 'Cake sticks to the tin',
    symptoms: 'It is stuck to the pan, or breaks and tears as you turn it out.',
    causes: [
      'The tin wasn’t lined or fully greased.',
      'The cake was turned out too hot, or left until cold.',
    ],
    fixes: [
      'Line the base with paper. Grease and flour every groove of a shaped tin.',
      'Wait 10 to 15 minutes, loosen the edge and turn it out. If it has gone cold, warm the tin briefly.',
    ],
    free: false,
  },
  {
    id: 'curdled-batter',
    category: 'cake',
    title: 'Curdled batter',
    symptoms:
      'The mixture or buttercream looks split, lumpy or grainy after the eggs or milk go in.',
    causes: [
      'Cold eggs or milk firmed up the butter.',
      'The liquid went in faster than the butter could take it up.',
    ],
    fixes: [
      'Stand the eggs in warm water for 5 minutes, then add them one at a time.',
      'Beat a spoonful of the flour into a split batter. For buttercream, warm the bowl slightly and keep beating.',
    ],
    free: false,
  },
  {
    id: 'fruit-sinks-to-the-bottom',
    category: 'cake',
    title: 'Fruit sinks to the bottom',
    symptoms: 'Berries, cherries or chocolate chips end up in one layer at the base of the cake.',
    causes: ['The batter is too thin to hold them.', 'The pieces are large, wet or syrupy.'],
    fixes: [
      'Spread a layer of plain batter in the tin first, and scatter some of the fruit on top last.',
      'Rinse, dry and chop the fruit, then toss it in a spoonful of the flour.',
    ],
    free: false,
  },
  {
    id: 'cracked-cheesecake',
    category: 'cake',
    title: 'Cracked cheesecake',
    symptoms: 'The top splits in the oven or as it cools.',
    causes: [
      'It was overbaked.',
      'Too much air was beaten in.',
      'It clung to the tin while shrinking.',
    ],
    fixes: [
      'Bake in a water bath at 160 °C (325 °F), and stop while the centre still wobbles.',
      'Mix on low speed, with everything at room temperature.',
      'Run a knife around the edge and let it cool slowly.',
    ],
    free: false,
  },
];
