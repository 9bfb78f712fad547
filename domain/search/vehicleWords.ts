import { toSortKey } from '../text';

/** Any name in a group finds a brand stored under any other. */
const BRAND_SYNONYMS = [
  ['volkswagen', 'vw'],
  ['mercedes', 'benz', 'mb', 'merc'],
  ['chevrolet', 'chevy'],
  ['land rover', 'landrover', 'lr'],
  ['general motors', 'gm'],
  ['alfa romeo', 'alfa'],
];

export function toVehicleWords(text: string): string[] {
  return toSortKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function listBrandSynonyms(brand: string): string[] {
  const paddedBrand = ` ${toVehicleWords(brand).join(' ')} `;
  return BRAND_SYNONYMS.filter((names) =>
    names.some((name) => paddedBrand.includes(` ${name} `)),
  ).flat();
}

/** The words by which car-model search finds a catalyst. `CR-V` is also found as `crv`. */
export function listVehicleWords(vehicle: { brand: string; carModels: string[] }): string[] {
  const names = [vehicle.brand, ...vehicle.carModels];
  const unhyphenatedNames = names.map((name) => name.replaceAll('-', ''));
  const allNames = [...names, ...unhyphenatedNames, ...listBrandSynonyms(vehicle.brand)];
  return [...new Set(toVehicleWords(allNames.join(' ')))];
}

export function matchesVehicle(queryWords: string[], vehicleWords: string[]): boolean {
  return queryWords.every((queryWord) => vehicleWords.some((word) => word.startsWith(queryWord)));
}

export function describeVehicle(vehicle: { brand: string; carModels: string[] }): string {
  return `${vehicle.brand} ${vehicle.carModels.join(', ')}`.trim();
}
