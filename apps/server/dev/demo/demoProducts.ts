export type PackageShape = 'dropper' | 'jar' | 'spray' | 'pouch' | 'bar';

export interface DemoProduct {
  name: string;
  description: string;
  priceMinor: number;
  /** Units available once the demo orders exist; null is untracked. */
  availableQty: number | null;
  /** The hue of the product's picture, in degrees. */
  hue: number;
  category: string;
  shape: PackageShape;
}

type ProductEntry = [
  name: string,
  priceMinor: number,
  availableQty: number | null,
  hue: number,
  description: string,
];

function createCategory(
  category: string,
  shape: PackageShape,
  entries: ProductEntry[],
): DemoProduct[] {
  return entries.map(([name, priceMinor, availableQty, hue, description]) => ({
    name,
    description,
    priceMinor,
    availableQty,
    hue,
    category,
    shape,
  }));
}

export const HIDDEN_PRODUCT_NAME = 'Winter spice tea, 80 g';

export const DEMO_PRODUCTS: DemoProduct[] = [
  ...createCategory('Essential oils', 'dropper', [
    ['Lavender oil, 10 ml', 1250, 3, 262, 'Soft and floral, distilled from our July harvest.'],
    ['Lavender oil, 30 ml', 2900, 26, 270, 'Our best-selling oil in the larger bottle.'],
    ['Peppermint oil, 10 ml', 950, 41, 148, 'Cool and sharp. Two drops fill a room.'],
    ['Cedarwood oil, 10 ml', 1100, 0, 26, 'Warm, dry wood from sawmill offcuts.'],
    ['Eucalyptus oil, 10 ml', 1000, 33, 176, 'Clean and bright, for the diffuser or shower.'],
    ['Sage oil, 10 ml', 1050, 15, 104, 'Green and herbal, from the walled garden.'],
    ['Chamomile oil, 5 ml', 2400, 9, 48, 'Apple-sweet Roman chamomile, in small batches.'],
    ['Bitter orange tincture', 2200, 12, 22, 'Seville peel steeped in alcohol for six weeks.'],
  ]),
  ...createCategory('Face and body', 'dropper', [
    ['Rosehip face oil, 30 ml', 3150, 17, 354, 'Cold-pressed and unscented. Use at night.'],
    ['Jojoba oil, 100 ml', 1900, 22, 42, 'A light carrier oil for blending.'],
    ['Sweet almond oil, 250 ml', 1600, 30, 34, 'An everyday body oil with a faint nutty scent.'],
    ['Clinic massage oil, 1 l', 9200, 8, 206, 'Our professional blend in the treatment size.'],
  ]),
  ...createCategory('Balms', 'jar', [
    ['Arnica balm, 50 g', 1800, 24, 44, 'Arnica flowers in olive oil and beeswax.'],
    ['Calendula salve, 30 g', 1550, 19, 30, 'Three ingredients and no added scent.'],
    ['Gardener’s hand balm, 60 g', 1400, 28, 120, 'Thick shea butter with rosemary.'],
    ['Honey lip balm, 10 g', 550, 64, 38, 'Made with wax and honey from next door.'],
    ['Night balm, 30 g', 1700, 4, 236, 'Vetiver and hops, for wrists and temples.'],
  ]),
  ...createCategory('Floral waters', 'spray', [
    ['Neroli water, 100 ml', 1400, 20, 28, 'Orange blossom water in a fine mist.'],
    ['Rose water, 100 ml', 1500, 25, 338, 'Distilled from damask petals picked at dawn.'],
    ['Witch hazel toner, 150 ml', 1300, 14, 70, 'Alcohol-free, with a fresh woody scent.'],
    ['Pillow mist, 50 ml', 1650, 2, 250, 'Linden and chamomile for bed linen.'],
  ]),
  ...createCategory('Teas', 'pouch', [
    ['Lemon verbena tea, 40 g', 850, 36, 76, 'Whole leaves, dried in the barn loft.'],
    ['Nettle and mint tea, 60 g', 900, 27, 140, 'A deep green cup for mornings.'],
    ['Hibiscus tea, 80 g', 950, 18, 346, 'Tart and ruby red. Good hot or iced.'],
    ['Elderflower tea, 50 g', 1000, 11, 56, 'Hedgerow blossom with a honey note.'],
    [HIDDEN_PRODUCT_NAME, 1100, 40, 14, 'Cinnamon, clove and orange peel.'],
  ]),
  ...createCategory('Soaps and gifts', 'bar', [
    ['Oat milk soap', 700, 52, 36, 'A mild, creamy bar cured for six weeks.'],
    ['Pine tar soap', 750, 31, 160, 'Dark and smoky, with a dense lather.'],
    ['Pink clay soap', 750, 23, 4, 'French clay and geranium.'],
    ['Gift wrap', 300, null, 196, 'Recycled paper, twine and a written card.'],
  ]),
];
