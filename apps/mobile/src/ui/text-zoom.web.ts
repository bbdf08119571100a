const DEFAULT_FONT_PX = 16;

/** React Native Web sizes text in pixels, which would ignore the browser's font size setting. */
export const TEXT_ZOOM =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
