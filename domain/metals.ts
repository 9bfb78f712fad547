export const METALS = ['Pt', 'Pd', 'Rh'] as const;
export type Metal = (typeof METALS)[number];

export const METAL_NAMES: Record<Metal, string> = {
  Pt: 'Platinum',
  Pd: 'Palladium',
  Rh: 'Rhodium',
};

export function isMetal(text: string): text is Metal {
  return METALS.some((metal) => metal === text);
}

export function mapMetals<Result>(transform: (metal: Metal) => Result): Record<Metal, Result> {
  return { Pt: transform('Pt'), Pd: transform('Pd'), Rh: transform('Rh') };
}
