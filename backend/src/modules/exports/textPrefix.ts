/** An apostrophe before a CSV cell keeps a spreadsheet from reading it as a formula or a number. */

const FORMULA = /^[=+\-@\t\r]/;
/** Phone numbers and postcodes. A timestamp has a colon, so it does not match and stays a date. */
const NUMERIC_TEXT = /^[\d(][\d\s().,/+eE-]*$/;
/** An apostrophe before a letter is part of the text, as in "'t Hooft". */
const PREFIXED_TEXT = /^'+[=+\-@\t\r\d(]/;

export function addTextPrefix(text: string): string {
  return FORMULA.test(text) || NUMERIC_TEXT.test(text) || PREFIXED_TEXT.test(text) ? `'${text}` : text;
}

/** The inverse of `addTextPrefix`. Other systems' exports use the same prefix. */
export function removeTextPrefix(cell: string): string {
  return PREFIXED_TEXT.test(cell) ? cell.slice(1) : cell;
}
