import { CellError } from '../errors';

/** What one text means under each convention; `null` where it is not valid. */
export type Readings<Convention extends string> = Record<Convention, string | null>;

/** A value that the file's conventions do not disambiguate. It stops the import. */
export class AmbiguousValueError extends CellError {}

/** Decides between conventions, such as the two decimal marks, from the values of a whole file. */
export class Notation<Convention extends string> {
  private readonly evidenceCounts = new Map<Convention, number>();

  /** `chosenConvention` is the value of the command-line option `optionName`, if it was given. */
  constructor(
    private readonly optionName: string,
    private readonly conventions: readonly [Convention, Convention],
    private readonly chosenConvention?: Convention,
  ) {}

  /** A text that is valid under only one convention is evidence for it. */
  observeReadings(readings: Readings<Convention>): void {
    const [first, second] = this.conventions;
    if ((readings[first] === null) === (readings[second] === null)) return;
    const convention = readings[first] === null ? second : first;
    this.evidenceCounts.set(convention, this.getEvidenceCount(convention) + 1);
  }

  /**
   * Returns `null` if no convention can read the text. `defaultConvention` applies only to a file
   * without any evidence.
   */
  chooseReading(readings: Readings<Convention>, defaultConvention?: Convention): string | null {
    const { optionName, chosenConvention } = this;
    const [first, second] = this.conventions;
    const anyReading = readings[first] ?? readings[second];
    if (readings[first] === readings[second]) return anyReading;

    if (chosenConvention) {
      if (readings[chosenConvention] !== null) return readings[chosenConvention];
      throw new CellError(`does not fit ${optionName} ${chosenConvention}`);
    }

    const isMixed = this.evidenceCounts.size > 1;
    const advice = `Choose with ${optionName} ${first}|${second}`;
    if (readings[first] === null || readings[second] === null) {
      const [valid, invalid] = readings[first] === null ? [second, first] : [first, second];
      const margin = this.getEvidenceCount(valid) - this.getEvidenceCount(invalid);
      if (!isMixed || margin > 0) return anyReading;
      if (margin === 0)
        throw new AmbiguousValueError(`is in a file that uses both notations. ${advice}`);
      throw new CellError(`does not fit the rest of the file, which has ${optionName} ${invalid}`);
    }

    const [convention = defaultConvention] = this.evidenceCounts.keys();
    if (convention && !isMixed) return readings[convention];
    throw new AmbiguousValueError(
      `could be ${readings[first]} or ${readings[second]}, and the file ` +
        `${isMixed ? 'uses both notations' : 'does not show which'}. ${advice}`,
    );
  }

  private getEvidenceCount(convention: Convention): number {
    return this.evidenceCounts.get(convention) ?? 0;
  }
}
