import type { Insight } from "@kerbhound/domain/insight";

/** What a detector found to be true. Stored and followed from run to run, it is an insight. */
export interface Finding extends Pick<
  Insight,
  "kind" | "vehicleIds" | "lat" | "lng" | "score" | "title" | "message" | "demand"
> {
  /** The H3 cell of a demand gap. */
  cell: string | null;
}

/** A finding that is open, or was dismissed lately. */
export interface KnownFinding extends Finding {
  id: string;
  dismissed: boolean;
}

export interface AnalysisSummary {
  raised: number;
  updated: number;
  closed: number;
  open: number;
}
