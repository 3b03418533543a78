import type { Estimate, FilteredPings, Member, Ping } from '@wayload/core';

/** One sender's pings for one trip, on the server's clock. */
export interface PingReport {
  shipmentId: string;
  /** Null for a truck's own tracker, whose right to report the caller has checked. */
  driver: Member | null;
  pings: Ping[];
}

export interface ProcessedReport extends FilteredPings {
  report: PingReport;
  /** Null if the report leaves its track unchanged. */
  estimate: Estimate | null;
}
