const LIGHT_COLORS = {
  background: '#F6F5F2',
  card: '#FFFFFF',
  well: '#ECEAE5',
  segment: '#FFFFFF',
  switchThumb: '#FFFFFF',
  logoBackground: '#C8CACE',
  line: '#E0DDD6',
  ink: '#191B1F',
  muted: '#5F646C',
  brand: '#B04A0E',
  brandTint: '#FBEFE5',
  onBrand: '#FFFFFF',
  platinum: '#2563C9',
  palladium: '#08756E',
  rhodium: '#9A3BB5',
  brass: '#7D6A00',
  rose: '#C2256E',
  up: '#17753A',
  down: '#BE2A2A',
  backdrop: '#00000073',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#111316',
  card: '#1B1E23',
  well: '#262A30',
  segment: '#111316',
  switchThumb: '#FFFFFF',
  logoBackground: '#C8CACE',
  line: '#30353C',
  ink: '#F1F0EC',
  muted: '#9DA3AC',
  brand: '#F5984F',
  brandTint: '#382719',
  onBrand: '#111316',
  platinum: '#79AAFF',
  palladium: '#45CDBF',
  rhodium: '#D892F0',
  brass: '#E3D26B',
  rose: '#FF7DB5',
  up: '#5BD083',
  down: '#FF8A80',
  backdrop: '#000000A6',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  bold: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Regular',
  monoBold: 'IBMPlexMono-SemiBold',
};

export const FONT_SIZES = { caption: 13, body: 15, heading: 17, title: 22, hero: 32 };

export const RADIUS = 14;
export const SCREEN_PADDING = 16;
export const CARD_PADDING = 12;
export const CARD_BORDER_WIDTH = 1;
export const TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 520;

const DIGIT_WIDTH_EM = 0.6;
const PUNCTUATION_WIDTH_EM = 0.3;
const LETTER_WIDTH_EM = 0.72;

/** Estimates the width of an amount in IBM Plex Sans, so a layout is chosen before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    if (/\d/.test(character)) widthEm += DIGIT_WIDTH_EM;
    else widthEm += /[.,\s]/.test(character) ? PUNCTUATION_WIDTH_EM : LETTER_WIDTH_EM;
  }
  return widthEm * fontSize;
}
