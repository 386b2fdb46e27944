export const PAPER_NAMES = ['a4', 'roll'] as const;
export type Paper = (typeof PAPER_NAMES)[number];

/** Sizes are in points. Printing needs pages, so the roll has them at the length of an A4 sheet. */
export const PAPERS = {
  a4: { label: 'A4', width: 595, height: 842, margin: 42 },
  roll: { label: '80 mm roll', width: 227, height: 842, margin: 12 },
} satisfies Record<Paper, unknown>;
