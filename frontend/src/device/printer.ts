/** US Letter, in points. */
export const PAPER = { widthPt: 612, heightPt: 792, marginPt: 36 } as const;

export interface Printer {
  /**
   * Returns the URI of a temporary PDF file. Each child of the body of `html` is one page, and
   * `html` sets `PAPER.marginPt` in an `@page` rule, which is the only margin that Android reads.
   */
  printToFile: (html: string) => Promise<string>;
}
