export const SHAPES = ['circle', 'triangle', 'square', 'diamond', 'pentagon', 'hexagon'] as const;
export const FILLS = ['outline', 'solid', 'dot'] as const;
export const SIZES = ['large', 'small'] as const;

export type Shape = (typeof SHAPES)[number];

/** Color is not an attribute, and every attribute has a spoken name. */
export type Figure = { shape: Shape; fill: (typeof FILLS)[number]; size: (typeof SIZES)[number] };

export type FigureAttribute = keyof Figure;

const ATTRIBUTE_VALUES = { shape: SHAPES, fill: FILLS, size: SIZES };

/** Lists the figures that differ from `figure` in `attribute` only. */
export function listVariants(figure: Figure, attribute: FigureAttribute): Figure[] {
  return ATTRIBUTE_VALUES[attribute]
    .filter((value) => value !== figure[attribute])
    .map((value) => ({ ...figure, [attribute]: value }));
}
