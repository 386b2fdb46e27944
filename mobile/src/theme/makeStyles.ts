import { use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from '@/theme/colors';
import { IsDarkContext } from '@/theme/SchemeProvider';

/** Builds a style sheet once for each scheme, and returns a hook that picks the phone's. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));

  return function useStyles() {
    return use(IsDarkContext) ? dark : light;
  };
}
