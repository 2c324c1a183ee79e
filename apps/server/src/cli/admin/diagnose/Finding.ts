export interface Finding {
  subject: string;
  summary: string;
  /** Set only for a problem. */
  remedy?: string;
}
