export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radius = { control: 10, smallCard: 14, card: 20, sheet: 26, round: 999 };

export const shadow = {
  card: '0 4px 12px rgba(9, 9, 11, 0.06)',
  floating: '0 8px 20px rgba(23, 35, 91, 0.28)',
};

export const CARD_PADDING = 14;

export const TOUCH_SIZE = 48;

/** The hit slop that brings a control drawn at `size` up to a full touch target. */
export function slopFor(size: number): number {
  return (TOUCH_SIZE - size) / 2;
}
