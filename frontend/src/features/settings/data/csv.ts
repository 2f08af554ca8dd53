import { formatScaledDecimal, getDecimalSeparator } from '@roadtally/domain/input/decimal';
import { getCurrencyDecimals } from '@roadtally/domain/money/currencies';
import type { DisplaySettings } from '@roadtally/domain/records/account';
import { formatISO9075 } from 'date-fns/formatISO9075';
import Papa from 'papaparse';

export type ExportSettings = DisplaySettings & { locale: string };

/** Undefined is an empty cell. */
type Cell = string | undefined;

interface CsvFormat {
  formatAmount: (amountMinor: number) => string;
  /** Two decimals; null is an empty cell. */
  formatDecimal: (value: number | null) => string;
  serialize: (header: string[], rows: Cell[][]) => string;
}

// Without a byte order mark, Excel reads UTF-8 as the system code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses multi-line text, and would turn a negative number into text.
const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)[=+\-@\t\r]/;
const NUMERIC_TEXT_PATTERN = /^(?=\D*\d)[\d\s.,:/%()$€£¥eE+-]+$/;
// LibreOffice splits on all three by default, whichever one the file uses.
const ANY_DELIMITER = /[,;\t]/;
// These regions separate lists with a semicolon although they write a decimal point.
const SEMICOLON_REGIONS = /-(?:CH|LI)\b/;

/** Returns the date cell and the time cell of `instant`, in the phone's time zone. */
export function formatDateCells(instant: string | null): string[] {
  if (instant === null) return ['', ''];
  // Unlike lightFormat, formatISO9075 does not parse a pattern for each row.
  return formatISO9075(new Date(instant)).slice(0, 'YYYY-MM-DD HH:mm'.length).split(' ');
}

/** Without the apostrophe, a spreadsheet rounds a long order number and turns "3/4" into a date. */
export function formatTextCell(text = ''): string {
  return NUMERIC_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** Uses the delimiter and decimal separator that a spreadsheet in `locale` expects. */
export function createCsvFormat({ locale, currency }: ExportSettings): CsvFormat {
  const decimalSeparator = getDecimalSeparator(locale);
  const currencyDecimals = getCurrencyDecimals(currency);
  const options: Papa.UnparseConfig = {
    delimiter: decimalSeparator === ',' || SEMICOLON_REGIONS.test(locale) ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: string) => ANY_DELIMITER.test(cell),
  };
  return {
    formatAmount: (amountMinor) => formatScaledDecimal(amountMinor, currencyDecimals, decimalSeparator),
    formatDecimal: (value) => (value === null ? '' : value.toFixed(2).replace('.', decimalSeparator)),
    serialize: (header, rows) => BYTE_ORDER_MARK + Papa.unparse([header, ...rows], options),
  };
}
