export const REPORT_KINDS = ['price', 'hours', 'closed', 'other'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** A correction for the operator. It names no user and no position. */
export interface Report {
  /** A UUID made on the phone, so that a repeat adds nothing. */
  id: string;
  restaurantId: string;
  kind: ReportKind;
  priceYen?: number;
  note?: string;
}
