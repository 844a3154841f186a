import type { BulkJob } from "@kerbhound/domain/bulk-job";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RESULT_LOOKS, vehiclesByResult } from "../../lib/jobs/job-wording";
import { usePalette } from "../../lib/theme/themed-styles";
import { Row } from "../ui/layout";
import { FigureTile, TileGrid } from "../ui/tile";

const ORDER = ["ok", "failed", "pending"] as const;

export function JobTally({ job }: { job: BulkJob }): ReactNode {
  const palette = usePalette();
  const groups = vehiclesByResult(job);
  const tallies = ORDER.map((result) => ({
    ...RESULT_LOOKS[result],
    count: groups[result].length,
  }));
  return (
    <>
      <TileGrid>
        {tallies.map(({ label, tone, count }) => (
          <FigureTile
            key={label}
            label={label}
            figure={String(count)}
            ink={count > 0 && tone !== "neutral" ? tone : "text"}
          />
        ))}
      </TileGrid>
      <Row gap={2}>
        {tallies.map(
          ({ label, tone, count }) =>
            count > 0 && (
              <View
                key={label}
                style={[
                  styles.share,
                  {
                    flex: count,
                    backgroundColor: tone === "neutral" ? palette.line : palette.ink[tone],
                  },
                ]}
              />
            ),
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ share: { height: 8, minWidth: 8, borderRadius: 4 } });
