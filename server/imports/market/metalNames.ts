import { METAL_NAMES, METALS, type Metal } from '@troyline/domain/metals';

/** `Pt`, `Platinum` and the trading code `XPT`. */
export function listMetalNames(metal: Metal): string[] {
  return [metal, METAL_NAMES[metal], `X${metal}`].map((name) => name.toLowerCase());
}

export function findMetal(name: string): Metal | undefined {
  return METALS.find((metal) => listMetalNames(metal).includes(name.toLowerCase()));
}
