import type { Insight } from "@kerbhound/domain/insight";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { InsightFeed } from "../../lib/insights/use-insights";
import { isPastMark, type SeenMark } from "../../lib/insights/use-seen-mark";
import { NotLoaded } from "../ui/loaded";
import { LongList } from "../ui/long-list";
import { DismissDialog } from "./dismiss-dialog";
import { InsightCard } from "./insight-card";

interface Props {
  feed: InsightFeed;
  seenMark: SeenMark;
  empty: ReactNode;
}

export function InsightList({ feed: { insights, query }, seenMark, empty }: Props): ReactNode {
  const [dismissing, setDismissing] = useState<Insight>();
  const [scrolled, setScrolled] = useState(false);
  return (
    <>
      <LongList
        data={insights}
        keyExtractor={({ id }) => id}
        getItemType={({ demand }) => (demand ? "charted" : "plain")}
        renderItem={({ item }) => (
          <InsightCard
            insight={item}
            unseen={isPastMark(item.createdAt, seenMark)}
            onDismiss={setDismissing}
          />
        )}
        // Findings that come or go further up must not move the card that is being read.
        maintainVisibleContentPosition={{ disabled: !scrolled }}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        ListHeaderComponent={
          <View style={styles.header}>
            {insights ? insights.length === 0 && empty : <NotLoaded query={query} />}
          </View>
        }
      />
      {dismissing && (
        <DismissDialog insight={dismissing} onClose={() => setDismissing(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 6 } });
