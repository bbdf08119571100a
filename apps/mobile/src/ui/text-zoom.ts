/** Phones scale text by themselves. */
export const TEXT_ZOOM = 1;
