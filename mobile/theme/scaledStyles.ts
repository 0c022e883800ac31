import { memoize } from 'es-toolkit/function';
import { Dimensions, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { type TypeName, typeStyles } from './type';

const DESIGN_WIDTH = 375;
const NARROWEST = 320;
const WIDEST = 430;

const currentGrowth = () =>
  Math.min(Math.max(Dimensions.get('window').width, NARROWEST), WIDEST) / DESIGN_WIDTH - 1;

const useGrowth = create(currentGrowth);
Dimensions.addEventListener('change', () => useGrowth.setState(currentGrowth(), true));

// Lengths follow half of the difference in width and text a fifth, so wide phones gain room.
const scaleFor = memoize((growth: number) => ({
  size: (points: number) => Math.round(points * (1 + growth / 2)),
  type: (name: TypeName) => ({
    fontFamily: typeStyles[name].fontFamily,
    fontSize: Math.round(typeStyles[name].fontSize * (1 + growth / 5) * 2) / 2,
    lineHeight: Math.round(typeStyles[name].lineHeight * (1 + growth / 5)),
  }),
}));

type Scale = ReturnType<typeof scaleFor>;

export const useScale = () => scaleFor(useGrowth());

/** Gives a hook whose styles follow the window's width. */
export function scaledStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (scale: Scale) => Styles,
) {
  const stylesFor = memoize((scale: Scale) => StyleSheet.create<Styles>(define(scale)));
  return function useStyles() {
    return stylesFor(useScale());
  };
}
