import type { Insight, InsightPage } from "@kerbhound/domain/insight";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PagedRead } from "../../lib/backend/use-read";
import { isPastMark, type SeenMark } from "../../lib/insights/use-seen-mark";
import { NotLoaded } from "../ui/loaded";
import { LongList } from "../ui/long-list";
import { DismissDialog } from "./dismiss-dialog";
import { InsightCard } from "./insight-card";

interface Props {
  feed: PagedRead<InsightPage>;
  seenMark: SeenMark;
  empty: ReactNode;
}

export function InsightList({ feed, seenMark, empty }: Props): ReactNode {
  const [dismissing, setDismissing] = useState<Insight>();
  const [scrolled, setScrolled] = useState(false);
  const insights = feed.data?.pages.flatMap(({ items }) => items);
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
        onEndReached={() => feed.hasNextPage && void feed.fetchNextPage()}
        ListHeaderComponent={
          <View style={styles.header}>
            {insights ? insights.length === 0 && empty : <NotLoaded query={feed} />}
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
