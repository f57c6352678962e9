export interface IngredientDensity {
  name: string;
  /** Grams in one level US cup. docs/reference-data.md gives the sources. */
  gramsPerCup: number;
  /** Other names that a search finds. */
  aliases?: string;
}

export const DEFAULT_DENSITY: IngredientDensity = {
  name: 'Flour',
  gramsPerCup: 120,
  aliases: 'all-purpose plain white',
};

/** The five staples, then the rest in alphabetical order. */
export const DENSITIES: readonly IngredientDensity[] = [
  DEFAULT_DENSITY,
  { name: 'Sugar', gramsPerCup: 200, aliases: 'granulated white' },
  { name: 'Butter', gramsPerCup: 227 },
  { name: 'Water', gramsPerCup: 236 },
  { name: 'Milk', gramsPerCup: 240 },
  { name: 'Almond flour', gramsPerCup: 96, aliases: 'ground almonds' },
  { name: 'Applesauce', gramsPerCup: 255, aliases: 'purée' },
  { name: 'Baking powder', gramsPerCup: 192 },
  { name: 'Baking soda', gramsPerCup: 288, aliases: 'bicarbonate of soda' },
  { name: 'Banana, mashed', gramsPerCup: 227 },
  { name: 'Bread flour', gramsPerCup: 120, aliases: 'strong white' },
  { name: 'Brown sugar, packed', gramsPerCup: 213, aliases: 'light dark soft' },
  { name: 'Buckwheat flour', gramsPerCup: 120 },
  { name: 'Buttermilk', gramsPerCup: 240 },
  { name: 'Cake flour', gramsPerCup: 120 },
  { name: 'Caster sugar', gramsPerCup: 190, aliases: 'superfine' },
  { name: 'Chocolate chips', gramsPerCup: 170, aliases: 'chopped chunks' },
  { name: 'Cocoa powder', gramsPerCup: 84, aliases: 'cacao' },
  { name: 'Condensed milk', gramsPerCup: 312, aliases: 'sweetened' },
  { name: 'Corn syrup', gramsPerCup: 312 },
  { name: 'Cornmeal', gramsPerCup: 138 },
  { name: 'Cornstarch', gramsPerCup: 112, aliases: 'cornflour' },
  { name: 'Cream', gramsPerCup: 240, aliases: 'heavy double single whipping' },
  { name: 'Cream cheese', gramsPerCup: 227 },
  { name: 'Honey', gramsPerCup: 336 },
  { name: 'Icing sugar', gramsPerCup: 113, aliases: 'powdered confectioners’' },
  { name: 'Instant yeast', gramsPerCup: 149, aliases: 'dried dry fast-action' },
  { name: 'Maple syrup', gramsPerCup: 312 },
  { name: 'Molasses', gramsPerCup: 340, aliases: 'black treacle' },
  { name: 'Oil', gramsPerCup: 224, aliases: 'vegetable olive sunflower canola' },
  { name: 'Peanut butter', gramsPerCup: 270 },
  { name: 'Raisins', gramsPerCup: 149, aliases: 'sultanas' },
  { name: 'Rice flour', gramsPerCup: 142 },
  { name: 'Rolled oats', gramsPerCup: 99, aliases: 'porridge oatmeal' },
  { name: 'Rye flour', gramsPerCup: 103 },
  { name: 'Salt, fine', gramsPerCup: 288, aliases: 'table' },
  { name: 'Self-raising flour', gramsPerCup: 113, aliases: 'self-rising' },
  { name: 'Semolina', gramsPerCup: 163 },
  { name: 'Shortening', gramsPerCup: 184, aliases: 'vegetable fat' },
  { name: 'Sour cream', gramsPerCup: 227 },
  { name: 'Sourdough starter', gramsPerCup: 227, aliases: 'levain discard' },
  { name: 'Spelt flour', gramsPerCup: 99 },
  { name: 'Walnuts, chopped', gramsPerCup: 113, aliases: 'pecans' },
  { name: 'Wholemeal flour', gramsPerCup: 113, aliases: 'whole wheat' },
  { name: 'Yoghurt', gramsPerCup: 245, aliases: 'yogurt' },
];
