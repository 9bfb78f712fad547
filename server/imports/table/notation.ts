import { CellError } from '../errors';

/** What one text means under each convention; `null` where it is not valid. */
export type Readings<Convention extends string> = Record<Convention, string | null>;

/** A value that the file's conventions do not settle. It stops the import. */
export class AmbiguousValueError extends CellError {}

/** Decides between conventions, such as the two decimal marks, from the values of a whole file. */
export class Notation<Convention extends string> {
  private readonly observedConventions = new Set<Convention>();

  /** `chosenConvention` is the value of the command-line option `optionName`, if it was given. */
  constructor(
    private readonly optionName: string,
    private readonly conventions: readonly [Convention, Convention],
    private readonly chosenConvention?: Convention,
  ) {}

  /** A text that is valid under only one convention is evidence for it. */
  observeReadings(readings: Readings<Convention>): void {
    const [first, second] = this.conventions;
    if (readings[first] !== null && readings[second] === null) this.observedConventions.add(first);
    if (readings[second] !== null && readings[first] === null) this.observedConventions.add(second);
  }

  /**
   * Returns `null` if no convention can read the text. `defaultConvention` applies only to a file
   * without any evidence.
   */
  chooseReading(readings: Readings<Convention>, defaultConvention?: Convention): string | null {
    const { optionName, chosenConvention, observedConventions } = this;
    const [first, second] = this.conventions;
    const anyReading = readings[first] ?? readings[second];
    if (readings[first] === readings[second]) return anyReading;

    if (chosenConvention) {
      if (readings[chosenConvention] !== null) return readings[chosenConvention];
      throw new CellError(`does not fit ${optionName} ${chosenConvention}`);
    }
    if (readings[first] === null || readings[second] === null) return anyReading;

    const isMixed = observedConventions.size > 1;
    const [convention = defaultConvention] = observedConventions;
    if (convention && !isMixed) return readings[convention];
    throw new AmbiguousValueError(
      `could be ${readings[first]} or ${readings[second]}, and the file ` +
        `${isMixed ? 'uses both notations' : 'does not show which'}. ` +
        `Choose with ${optionName} ${first}|${second}`,
    );
  }
}
