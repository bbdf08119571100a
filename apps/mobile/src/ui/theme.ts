import { createContext, use } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { PALETTES, type Colors } from './palette';
import { TEXT_ZOOM } from './text-zoom';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };
export const size = { target: 48, row: 56, icon: 24, column: 560 };

function font(points: number, linePoints: number, fontWeight: TextStyle['fontWeight']) {
  return { fontSize: points * TEXT_ZOOM, lineHeight: linePoints * TEXT_ZOOM, fontWeight };
}

export const typography = {
  figure: font(44, 52, '700'),
  largeTitle: font(32, 38, '700'),
  title: font(24, 30, '700'),
  heading: font(20, 26, '600'),
  body: font(17, 24, '400'),
  bodyStrong: font(17, 24, '600'),
  secondary: font(15, 20, '400'),
  secondaryStrong: font(15, 20, '600'),
  caption: font(13, 18, '500'),
};

/** Text in a bar that never scrolls grows only this much, to leave room for the content. */
export const BAR_TEXT_GROWTH = 1.4;

export const ColorsContext = createContext<Colors>(PALETTES.light);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Above 130% text size, items that stood side by side stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale * TEXT_ZOOM > 1.3;
}
