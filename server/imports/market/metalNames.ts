import { METAL_NAMES, METALS, type Metal } from '@troyline/domain/metals';

const OTHER_METAL_NAME = /^(iridium|ruthenium|osmium|gold|silver|x?(ir|ru|os|au|ag))$/i;

/** `Pt`, `Platinum` and the trading code `XPT`. */
export function listMetalNames(metal: Metal): string[] {
  return [metal, METAL_NAMES[metal], `X${metal}`].map((name) => name.toLowerCase());
}

/** Whether `name` is a precious metal that is quoted beside Pt, Pd and Rh but is not valued. */
export function isOtherMetal(name: string): boolean {
  return OTHER_METAL_NAME.test(name);
}

export function findMetal(name: string): Metal | undefined {
  return METALS.find((metal) => listMetalNames(metal).includes(name.toLowerCase()));
}
