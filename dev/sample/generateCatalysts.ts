import type { MonolithType } from '@troyline/domain/api/catalog';
import { toSearchKey } from '@troyline/domain/search/keys';
import type { Assay } from '@troyline/domain/value';
import { SAMPLE_BRANDS, type SampleBrand } from './brands';
import { createRandom, type Random } from './random';

export interface SampleCatalyst extends Assay {
  id: string;
  code: string;
  serialAliases: string[];
  brand: string;
  carModels: string[];
  manufacturer: string;
  monolithType: MonolithType;
  bodyMetal: string;
  photoIds?: string[];
}

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const PATTERN_ALPHABETS: Record<string, string> = {
  '#': DIGITS,
  '@': LETTERS,
  '*': DIGITS + LETTERS,
};
const MANUFACTURERS = ['Sample Exhausts', 'Example Emissions', 'Demo Catalysts'];

function generateAssay(random: Random): Assay {
  const isDiesel = random.nextFraction() < 0.3;
  return {
    monolithWeightKg: String(random.nextInteger(40, 220) / 100),
    ptGpt: String(isDiesel ? random.nextInteger(1500, 6000) : random.nextInteger(0, 1200)),
    pdGpt: String(isDiesel ? random.nextInteger(0, 1500) : random.nextInteger(900, 5200)),
    rhGpt: String(isDiesel ? 0 : random.nextInteger(90, 520)),
  };
}

/** Invented catalysts whose codes follow the trade's real formats. No two share a search key. */
export function* generateCatalysts(count: number, seed: number): Generator<SampleCatalyst> {
  const random = createRandom(seed);
  const usedKeys = new Set<string>();

  function generateUnusedCode(brand: SampleBrand): string {
    for (;;) {
      const code = random
        .pickItem(brand.codePatterns)
        .replace(/[#@*]/g, (symbol) => random.pickItem(PATTERN_ALPHABETS[symbol] ?? symbol));
      const key = toSearchKey(code);
      if (usedKeys.has(key)) continue;
      usedKeys.add(key);
      return code;
    }
  }

  for (let index = 0; index < count; index++) {
    const brand = random.pickItem(SAMPLE_BRANDS);
    const models = Array.from({ length: random.nextInteger(1, 3) }, () =>
      random.pickItem(brand.models),
    );
    yield {
      id: random.nextUuid(),
      code: generateUnusedCode(brand),
      serialAliases: random.nextFraction() < 0.25 ? [generateUnusedCode(brand)] : [],
      brand: brand.name,
      carModels: [...new Set(models)],
      manufacturer: random.pickItem(MANUFACTURERS),
      monolithType: random.nextFraction() < 0.88 ? 'ceramic' : 'metallic',
      bodyMetal: random.nextFraction() < 0.8 ? 'Stainless steel' : 'Aluminised steel',
      ...generateAssay(random),
    };
  }
}
