/** A problem with the file as a whole, which `--skip-invalid` cannot skip. */
export class ImportError extends Error {}

/** A problem with one cell. The message continues a sentence that starts with the cell's value. */
export class CellError extends Error {}
