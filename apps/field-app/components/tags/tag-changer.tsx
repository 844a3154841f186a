import { normaliseTag } from "@kerbhound/domain/tags";
import { countValues, NO_FILTERS } from "@kerbhound/domain/vehicle-filters";
import { useState, type ReactNode } from "react";

import { useLiveFleet } from "../../lib/fleet/use-live-fleet";
import { readTagDraft, withTypedAdded, type TagDraft } from "../../lib/vehicles/tag-draft";
import { TextField } from "../ui/text-field";
import { TagChoiceRows } from "./tag-choice-rows";

interface Props {
  vehicles: readonly { tags: readonly string[] }[];
  draft: TagDraft;
  onChange: (draft: TagDraft) => void;
}

/** Lists the vehicles' own tags, then the rest of the fleet's, most used first. */
export function TagChanger({ vehicles, draft, onChange }: Props): ReactNode {
  const fleet = useLiveFleet();
  // Taken once, so that polls do not reorder the rows.
  const [fleetTags] = useState(() =>
    [...(fleet ? countValues(fleet, NO_FILTERS, ({ tags }) => tags) : [])]
      .sort(([, one], [, other]) => other - one)
      .map(([tag]) => tag),
  );
  const ownTags = vehicles.flatMap(({ tags }) => tags);
  const known = new Set([...ownTags, ...fleetTags]);
  const sought = normaliseTag(draft.typed);
  const coined = [...draft.add, sought].filter((tag) => tag !== "" && !known.has(tag));
  const listed = [...new Set([...coined, ...known])].filter(
    (tag) => tag.includes(sought) || draft.add.includes(tag) || draft.remove.includes(tag),
  );
  const holdersOf = (tag: string): number =>
    vehicles.filter(({ tags }) => tags.includes(tag)).length;
  const { problem } = readTagDraft(draft);

  function noteOf(tag: string): string {
    const holders = holdersOf(tag);
    if (holders === 0) return known.has(tag) ? "Used in the fleet" : "New tag";
    return vehicles.length === 1 ? "On this vehicle" : `On ${holders} of ${vehicles.length}`;
  }

  return (
    <>
      <TextField
        label="Add a tag"
        placeholder={known.size > 0 ? "Type a new tag, or pick below" : "Type a new tag"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={draft.typed}
        problem={problem}
        onChangeText={(typed) => onChange({ ...draft, typed })}
        onSubmitEditing={() => !problem && onChange(withTypedAdded(draft))}
      />
      <TagChoiceRows
        tags={listed}
        noteOf={noteOf}
        labels={["Add", "Remove"]}
        isOffered={(tag, side) => holdersOf(tag) !== (side === 0 ? vehicles.length : 0)}
        choice={[draft.add, draft.remove]}
        onChange={([add, remove]) => onChange({ add, remove, typed: "" })}
      />
    </>
  );
}
