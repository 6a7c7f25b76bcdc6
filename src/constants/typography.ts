/** The largest font scale for text in a control, column or figure that cannot grow with it. */
export const MAX_COMPACT_FONT_SCALE = 1.15;
