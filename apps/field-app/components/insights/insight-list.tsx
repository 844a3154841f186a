import type { Insight } from "@kerbhound/domain/insight";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { steadyFeed } from "../../lib/insights/steady-feed";
import type { InsightFeed } from "../../lib/insights/use-insights";
import { isPastMark, type SeenMark } from "../../lib/insights/use-seen-mark";
import { ChangesButton } from "../ui/changes-button";
import { NotLoaded } from "../ui/loaded";
import { LongList } from "../ui/long-list";
import { DismissDialog } from "./dismiss-dialog";
import { InsightCard } from "./insight-card";

interface Props {
  feed: InsightFeed;
  seenMark: SeenMark;
  empty: ReactNode;
}

/** At its top the feed is live. Once scrolled it holds still, so that the reader keeps their place. */
export function InsightList({ feed: { insights, query }, seenMark, empty }: Props): ReactNode {
  const list = useRef<FlashListRef<Insight>>(null);
  const [dismissing, setDismissing] = useState<Insight>();
  const [held, setHeld] = useState<readonly Insight[]>();
  const steady = held?.length && insights ? steadyFeed(held, insights, query.hasNextPage) : null;
  const rows = steady?.rows ?? insights;

  function holdAt(offset: number): void {
    if (offset <= 0) setHeld(undefined);
    else if (held?.length !== rows?.length) setHeld(rows);
  }

  return (
    <>
      <LongList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ demand }) => (demand ? "charted" : "plain")}
        renderItem={({ item }) => (
          <InsightCard
            insight={item}
            unseen={isPastMark(item.createdAt, seenMark)}
            onDismiss={setDismissing}
          />
        )}
        onScroll={({ nativeEvent }) => holdAt(nativeEvent.contentOffset.y)}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        refreshing={false}
        onRefresh={() => void query.refetch()}
        ListHeaderComponent={
          <View style={styles.header}>
            {rows ? rows.length === 0 && empty : <NotLoaded query={query} shape="cards" />}
          </View>
        }
      />
      <ChangesButton
        count={steady?.changedCount ?? 0}
        onPress={() => {
          list.current?.scrollToOffset({ offset: 0, animated: false });
          holdAt(0);
        }}
      />
      {dismissing && (
        <DismissDialog
          insight={dismissing}
          onDismissed={() => {
            setHeld((cards) => cards?.filter(({ id }) => id !== dismissing.id));
            setDismissing(undefined);
          }}
          onCancel={() => setDismissing(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 6 } });
