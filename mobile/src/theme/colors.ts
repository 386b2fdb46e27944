/** What a state means. Each tone has a tint to fill with and a text colour that reads on it. */
export type Tone = 'action' | 'good' | 'waiting' | 'bad' | 'info' | 'neutral' | 'highlight';

export type Colors = typeof lightColors;
export type TextTone = keyof Colors['text'];

export const brand = { navy: '#17235B', gold: '#E6A23C' };

const textInBothSchemes = {
  onBand: '#FFFFFF',
  onBandMuted: '#C5C9DB',
  onAction: '#FFFFFF',
  gold: brand.gold,
  highlight: brand.navy,
};

export const lightColors = {
  band: brand.navy,
  bandRaised: '#2E396B',
  bandBorder: '#535C86',
  action: '#1B5CFF',
  success: '#04724D',
  danger: '#C22B2B',
  selected: brand.navy,
  page: '#FFFFFF',
  card: '#FFFFFF',
  recessed: '#F6F7F9',
  border: '#E7E7EA',
  borderStrong: '#8E8E99',
  scrim: 'rgba(9, 9, 11, 0.55)',
  toast: '#1A1A22',
  tint: {
    action: '#E8EFFF',
    good: '#E9F8F0',
    waiting: '#FFF7E6',
    bad: '#FEF2F2',
    info: '#EEF1FF',
    neutral: '#F6F7F9',
    highlight: brand.gold,
  } satisfies Record<Tone, string>,
  text: {
    ...textInBothSchemes,
    main: '#09090B',
    second: '#52525B',
    third: '#6E6E77',
    action: '#1244D1',
    good: '#04724D',
    waiting: '#8A5A00',
    bad: '#C22B2B',
    info: '#3538CD',
    neutral: '#52525B',
  },
};

export const darkColors: Colors = {
  band: '#1B2A63',
  bandRaised: '#323F73',
  bandBorder: '#56618C',
  action: '#3563E9',
  success: '#0B8457',
  danger: '#C22B2B',
  selected: '#3563E9',
  page: '#0B0B0F',
  card: '#141418',
  recessed: '#1A1A22',
  border: '#2A2A34',
  borderStrong: '#6E6E77',
  scrim: 'rgba(0, 0, 0, 0.65)',
  toast: '#3D3D4A',
  tint: {
    action: '#1A2748',
    good: '#0F2A1C',
    waiting: '#2A2110',
    bad: '#3F1518',
    info: '#1A1F3D',
    neutral: '#22222B',
    highlight: brand.gold,
  },
  text: {
    ...textInBothSchemes,
    main: '#F4F4F5',
    second: '#A1A1AA',
    third: '#8E8E99',
    action: '#9BB0F0',
    good: '#4ADE80',
    waiting: '#F5C84C',
    bad: '#F87171',
    info: '#A5B4FC',
    neutral: '#A1A1AA',
  },
};
