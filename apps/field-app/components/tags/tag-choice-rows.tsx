import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { toggled } from "../../lib/filters/toggled";
import { countOf } from "../../lib/format/quantities";
import { RowCard } from "../ui/card";
import { Chip } from "../ui/chip";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";

const MOST_ROWS = 50;

/** Two opposite choices, such as add and remove. A tag is in one list at most. */
type TagChoice = [first: string[], second: string[]];

interface Props {
  tags: readonly string[];
  noteOf: (tag: string) => string;
  labels: [first: string, second: string];
  /** Hides a choice that would do nothing. */
  isOffered?: (tag: string, side: 0 | 1) => boolean;
  choice: TagChoice;
  onChange: (choice: TagChoice) => void;
}

export function TagChoiceRows({
  tags,
  noteOf,
  labels,
  isOffered = () => true,
  choice,
  onChange,
}: Props): ReactNode {
  if (tags.length === 0) return null;

  function toggle(tag: string, side: 0 | 1): void {
    const after = (list: 0 | 1): string[] =>
      list === side ? toggled(choice[list], tag) : choice[list].filter((other) => other !== tag);
    onChange([after(0), after(1)]);
  }

  return (
    <>
      <RowCard>
        {tags.slice(0, MOST_ROWS).map((tag) => (
          <Row key={tag} role="group" aria-label={tag} style={styles.row}>
            <Column grow>
              <Text numberOfLines={2}>{tag}</Text>
              <Text kind="label" ink="secondary">
                {noteOf(tag)}
              </Text>
            </Column>
            {([0, 1] as const).map((side) => {
              const on = choice[side].includes(tag);
              return (
                (on || isOffered(tag, side)) && (
                  <Chip key={side} label={labels[side]} on={on} onPress={() => toggle(tag, side)} />
                )
              );
            })}
          </Row>
        ))}
      </RowCard>
      {tags.length > MOST_ROWS && (
        <Text kind="label" ink="secondary">
          {`${countOf(tags.length - MOST_ROWS, "more tag")}. Type to find them.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 10, paddingVertical: 5 },
});
