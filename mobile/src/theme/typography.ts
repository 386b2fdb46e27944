import type { TextStyle } from 'react-native';

import { fontFamily } from '@/theme/fonts';

const { regular, medium, semibold, bold } = fontFamily;

function face(family: string, fontSize: number, lineHeight: number) {
  return { fontFamily: family, fontSize, lineHeight };
}

export const typography = {
  largeTitle: { ...face(bold, 26, 32), letterSpacing: -0.8 },
  title: { ...face(semibold, 20, 26), letterSpacing: -0.5 },
  cardTitle: { ...face(semibold, 16, 21), letterSpacing: -0.3 },
  rowTitle: { ...face(medium, 15, 21), letterSpacing: -0.1 },
  body: face(regular, 15, 22),
  bodyStrong: { ...face(semibold, 15, 21), letterSpacing: -0.1 },
  caption: face(regular, 13, 18),
  label: face(medium, 13, 18),
  labelStrong: face(semibold, 13, 18),
  badge: face(semibold, 11, 15),
  overline: { ...face(semibold, 11, 15), letterSpacing: 1, textTransform: 'uppercase' },
  heroFigure: { ...face(bold, 34, 40), letterSpacing: -1.2, fontVariant: ['tabular-nums'] },
  largeFigure: { ...face(bold, 26, 32), letterSpacing: -0.8, fontVariant: ['tabular-nums'] },
  figure: { ...face(semibold, 20, 26), letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
  amount: { ...face(semibold, 15, 21), letterSpacing: -0.2, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text follows the phone's size setting up to double, which is as far as the layouts stretch. */
export const MAX_TEXT_SCALE = 2;

/** No line height here: on iOS it pushes the text of a one-line input off centre. */
export const inputTypography = {
  regular: { fontFamily: regular, fontSize: 15 },
  large: { fontFamily: regular, fontSize: 18 },
  figure: { fontFamily: bold, fontSize: 34, letterSpacing: -1.2 },
} satisfies Record<string, TextStyle>;
