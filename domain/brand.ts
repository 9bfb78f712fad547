/** The hexagon mark, as an SVG path in a 24 × 24 box. */
export const BRAND_MARK_PATH = 'M12 0 22.4 6v12L12 24 1.6 18V6z';
