export const directionLooks = {
  in: { icon: 'arrow-down-left', tone: 'good', sign: '+' },
  out: { icon: 'arrow-up-right', tone: 'bad', sign: '−' },
} as const;
