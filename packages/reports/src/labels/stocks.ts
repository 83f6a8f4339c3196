/** A4 label sheets, by the codes that most makers print on the box. Sizes are in millimetres. */
export const STOCKS = {
  L7160: { across: 3, down: 7, width: 63.5, height: 38.1 },
  L7163: { across: 2, down: 7, width: 99.1, height: 38.1 },
  L7165: { across: 2, down: 4, width: 99.1, height: 67.7 },
} as const;

export type StockName = keyof typeof STOCKS;

export const STOCK_NAMES = Object.keys(STOCKS) as StockName[];

/** Between columns. Rows touch. */
export const COLUMN_GAP = 2.5;

export const MOST_BLANKS = 999;

export const labelsOn = (stock: StockName) => STOCKS[stock].across * STOCKS[stock].down;
