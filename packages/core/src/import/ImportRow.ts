/** A blank value is null or empty. It means the default for a new product and no change for a match. */
export interface ImportValues {
  name: string;
  description: string;
  priceMinor: number | null;
  stock: number | null;
  category: string | null;
  isHidden: boolean | null;
}

export interface RowIssue {
  field: keyof ImportValues;
  /** The owner's wording, as a phrase that follows `Row 4: `. */
  message: string;
}

export interface ImportRow extends ImportValues {
  rowNumber: number;
  /** Reasons why the row cannot be saved. */
  errors: RowIssue[];
  /** Corrections that the parser made. */
  warnings: RowIssue[];
}

export interface ParsedCell<Value> {
  value: Value;
  error?: string;
  warning?: string;
}
