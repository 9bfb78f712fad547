/** What car-model search indexes. `vehicleQuery.ts` turns typed text into conditions on it. */
import { MAX_KEY_LENGTH, toCodeGroups } from './keys';

/** Any name in a group finds a brand stored under any other. */
const BRAND_SYNONYMS = [
  ['volkswagen', 'vw'],
  ['mercedes', 'benz', 'mercedes benz', 'mb', 'merc'],
  ['chevrolet', 'chevy'],
  ['land rover', 'lr'],
  ['general motors', 'gm'],
  ['alfa romeo', 'alfa'],
].map((names) => names.map(toCodeGroups));

const MAX_RUN_WORDS = 3;

/** The 5 of `CX-5` is no word of its own, or `Mazda 5` would find it. */
const HYPHEN_BEFORE_SHORT_NUMBER = /-(?=\d{1,2}\b)/g;

/** A word such as `V`, `MK2` or `1998`, which ends the name in `Golf V 1.6`. */
const MODEL_DETAIL = /^(\d.*|MK.*|[IVX]+)$/;
const MODEL_INITIALS = /^\p{L}{1,2}$/u;

/** Tagged terms are in lower case, so no typed word, which is in upper case, is a prefix of one. */
export const HAS_MODELS_TERM = 'models';
export const toBrandTerm = (text: string) => `brand=${text}`;
export const toModelTerm = (text: string) => `model=${text}`;

export interface VehicleFields {
  code: string;
  brand: string;
  carModels: string[];
}

/** Consecutive words, joined without spaces. */
export interface WordRun {
  text: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export function listWordRuns(words: string[]): WordRun[] {
  const runs: WordRun[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_RUN_WORDS);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      runs.push({ text: words.slice(startIndex, endIndex).join(''), startIndex, endIndex });
    }
  }
  return runs;
}

const listRunTexts = (words: string[]) => listWordRuns(words).map(({ text }) => text);

function toNameWords(name: string): string[] {
  return toCodeGroups(name.replace(HYPHEN_BEFORE_SHORT_NUMBER, ''));
}

/** A catalog without a column of models often names the car in the code: `Corolla front`. */
function listModelWords({ code, carModels }: VehicleFields): string[][] {
  return (carModels.length > 0 ? carModels : [code]).map(toNameWords);
}

function listBrandTexts(brandWords: string[]): string[] {
  const texts = listRunTexts(brandWords);
  const synonyms = BRAND_SYNONYMS.filter((names) =>
    names.some((words) => texts.includes(words.join(''))),
  );
  return [...texts, ...synonyms.flat().flatMap(listRunTexts)];
}

/** `VW Golf V 1.6` is named `GOLF`. `XC 90` keeps its number, as initials alone name no model. */
function getModelName(modelWords: string[], brandTexts: string[]): string {
  const [firstWord = '', ...otherWords] = modelWords.filter((word) => !brandTexts.includes(word));
  let name = firstWord;
  for (const word of otherWords) {
    if (MODEL_DETAIL.test(word) && !MODEL_INITIALS.test(name)) break;
    name += word;
  }
  return name;
}

/** Catalysts with the same key have the same terms, and are adjacent in the results. */
export function toVehicleKey(catalyst: VehicleFields): string {
  const names = [toNameWords(catalyst.brand), ...listModelWords(catalyst)];
  return names.map((words) => words.join(' ')).join(catalyst.carModels.length > 0 ? ', ' : ': ');
}

/** Runs of words are terms too, so `Land Cruiser` is found as `Landcruiser`. */
export function listVehicleTerms(catalyst: VehicleFields): string[] {
  const brandWords = toNameWords(catalyst.brand);
  const brandTexts = listBrandTexts(brandWords);
  const hasModels = catalyst.carModels.length > 0;
  const terms = [...brandTexts, ...brandTexts.map(toBrandTerm)];
  if (hasModels) terms.push(HAS_MODELS_TERM);

  for (const words of listModelWords(catalyst)) {
    const texts = listRunTexts(words);
    const names = hasModels ? [words.join(''), getModelName(words, brandTexts)] : texts;
    // The model `3` is also written `Mazda3`.
    const brandedNames = names
      .filter((name) => /^\d/.test(name))
      .map((name) => brandWords.join('') + name);
    terms.push(...texts, ...brandedNames, ...[...names, ...brandedNames].map(toModelTerm));
  }
  return [...new Set(terms)].filter((term) => term.length <= MAX_KEY_LENGTH);
}

export function describeVehicle(vehicle: Omit<VehicleFields, 'code'>): string {
  return `${vehicle.brand} ${vehicle.carModels.join(', ')}`.trim();
}
