export interface Printer {
  /** Returns the URI of a temporary PDF file. */
  printToFile: (html: string) => Promise<string>;
}
