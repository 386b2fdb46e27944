import { darkColors, lightColors } from '@/theme/colors';

const WCAG_AA = 4.5;

function luminance(hex: string) {
  const channel = (start: number) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(one: string, other: string) {
  const both = [luminance(one), luminance(other)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s scheme', (_scheme, colors) => {
  const unreadableOn = (ground, tones) =>
    tones.filter((tone) => contrast(colors.text[tone], ground) < WCAG_AA);

  test.each(['page', 'card', 'recessed'])('text is readable on the %s ground', (ground) => {
    const tones = ['main', 'second', 'third', 'action', 'good', 'waiting', 'bad', 'info'];

    expect(unreadableOn(colors[ground], tones)).toEqual([]);
  });

  test.each(['band', 'bandRaised', 'toast'])('band text is readable on %s', (ground) => {
    expect(unreadableOn(colors[ground], ['onBand', 'onBandMuted', 'gold'])).toEqual([]);
  });

  test.each(['action', 'success', 'danger', 'selected'])(
    'a label is readable on the %s fill',
    (fill) => {
      expect(unreadableOn(colors[fill], ['onAction'])).toEqual([]);
    },
  );

  test.each(Object.keys(colors.tint))('%s text is readable on its tint', (tone) => {
    expect(unreadableOn(colors.tint[tone], [tone])).toEqual([]);
  });
});
