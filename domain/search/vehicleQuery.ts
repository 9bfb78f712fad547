import { foldDigits } from '../digits';
import { toCodeGroups } from './keys';
import {
  HAS_MODELS_TERM,
  listWordRuns,
  toBrandTerm,
  toModelTerm,
  type WordRun,
} from './vehicleWords';

/** More than any car's name has. */
const MAX_QUERY_WORDS = 12;

const YEAR = String.raw`(?:19|20)\d\d?(?:[-–/]\d{0,4})?`;
const GENERATION_NUMBER = String.raw`\d{1,2}|i{1,3}|iv|vi{0,3}|ix`;
const GENERATION = String.raw`(?:mk|mark|gen)\.? ?(?:${GENERATION_NUMBER})?|${GENERATION_NUMBER}`;
/** How Audi, BMW, Mercedes and Volkswagen name a generation: `B6`, `E46`, `W204`. */
const CHASSIS_CODE = String.raw`b\d|[efg]\d\d|w\d{3}`;
/** Punctuation, or the start of a number straight after a name, as in `Golf5`. */
const SEPARATOR = String.raw`[\s,(]+|(?<=[a-z]{3})(?=\d)`;

/** Groups: the text before a trailing year or generation, and that year or generation. */
const TRAILING_DETAIL = new RegExp(
  String.raw`^(.+?)(?:${SEPARATOR})(${YEAR}|${GENERATION}|${CHASSIS_CODE})[\s.)]*$`,
  'i',
);

/** A code seldom starts with a word of four letters; a brand does, unless it is one of these. */
const CAR_NAME_WORD = /^(\p{L}{4,}|BMW|BYD|DS|GMC|GWM|KIA|MG|RAM|VW)$/u;

interface TermTest {
  text: string;
  /** Whether a term may merely start with `text`. */
  isPrefix: boolean;
}

/** Holds for a vehicle if, in each inner list, some test passes for one of the vehicle's terms. */
export type TermCondition = TermTest[][];

/** The server turns each condition into a `tsquery`; the phone calls `meetsCondition`. */
export interface VehicleQuery {
  /** The trailing year or generation that this query leaves out. */
  omittedText: string | null;
  isMatch: TermCondition;
  /** Matches that meet this come first. */
  isWholeWordMatch: TermCondition;
  /** The query has no results unless some match also meets this. */
  isRequiredMatch: TermCondition;
  /** The query names the vehicle's brand and nothing else. */
  isBrandMatch: TermCondition;
}

const toExactTest = (text: string): TermTest => ({ text, isPrefix: false });

function buildVehicleQuery(words: string[], omittedText: string | null): VehicleQuery {
  const runs = listWordRuns(words);

  /** Each word must pass alone or joined with its neighbours, so `RAV 4` finds `RAV4`. */
  const requireEveryWord = (toTest: (run: WordRun) => TermTest): TermCondition =>
    words.map((_, index) =>
      runs.filter((run) => run.startIndex <= index && index < run.endIndex).map(toTest),
    );

  // One character is a prefix only while it is being typed, or `C class` would find the E-Class.
  const startsTerms = requireEveryWord(({ text, endIndex }) => ({
    text,
    isPrefix: text.length > 1 || (endIndex === words.length && omittedText === null),
  }));
  // A code's words count only beside its brand, or a damaged code would pass for a car's name.
  const namesVehicle = [HAS_MODELS_TERM, ...runs.map(({ text }) => toBrandTerm(text))];
  const namesWholeModel = runs.map(({ text }) => toExactTest(toModelTerm(text)));

  return {
    omittedText,
    isMatch: [...startsTerms, namesVehicle.map(toExactTest)],
    isWholeWordMatch: requireEveryWord(({ text }) => toExactTest(text)),
    isRequiredMatch: omittedText === null ? [] : [namesWholeModel],
    isBrandMatch: requireEveryWord(({ text }) => toExactTest(toBrandTerm(text))),
  };
}

/** The queries to try in turn: all of `text`, then `text` less each trailing year or generation. */
export function listVehicleQueries(
  text: string,
  omittedText: string | null = null,
): VehicleQuery[] {
  const words = toCodeGroups(text);
  if (words.length === 0 || words.length > MAX_QUERY_WORDS) return [];
  const query = buildVehicleQuery(words, omittedText);
  const [, shorterText, detail] = TRAILING_DETAIL.exec(foldDigits(text)) ?? [];
  if (!shorterText) return [query];
  return [query, ...listVehicleQueries(shorterText, `${detail} ${omittedText ?? ''}`.trim())];
}

export function meetsCondition(terms: string[], condition: TermCondition): boolean {
  const passesTest = ({ text, isPrefix }: TermTest) =>
    isPrefix ? terms.some((term) => term.startsWith(text)) : terms.includes(text);
  return condition.every((tests) => tests.some(passesTest));
}

/** A guess, which only chooses the advice for a query that matches nothing. */
export function looksLikeCarName(text: string): boolean {
  return CAR_NAME_WORD.test(toCodeGroups(text)[0] ?? '');
}
