/** Spreadsheet formats also write a negative number as "(3.5)" or "3.5-". */
const FORMATTED_NEGATIVE = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;

/** Gives a negative number a leading ASCII minus sign. */
export function normalizeSign(cell: string): string {
  return cell.replace('−', '-').replace(FORMATTED_NEGATIVE, '-$1$2');
}
