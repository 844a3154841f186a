import type { ReactNode } from "react";

import { firstFew } from "../../lib/format/quantities";
import { Notice } from "../ui/notice";

export function MissingCodes({ codes }: { codes: readonly string[] }): ReactNode {
  if (codes.length === 0) return null;
  const shortened = codes.map((code) => (code.length > 40 ? `${code.slice(0, 40)}…` : code));
  return <Notice tone="warning" message={`Not found: ${firstFew(shortened, 30)}`} />;
}
