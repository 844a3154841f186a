import { normaliseTag, tagChangeSchema, type TagChange } from "@kerbhound/domain/tags";

/** A change of tags while it is being made. */
export interface TagDraft extends TagChange {
  typed: string;
}

export const EMPTY_TAG_DRAFT: TagDraft = { add: [], remove: [], typed: "" };

/** Moves the typed text into the tags to add. */
export function withTypedAdded({ add, remove, typed }: TagDraft): TagDraft {
  const tag = normaliseTag(typed);
  return {
    add: tag && !add.includes(tag) ? [...add, tag] : add,
    remove: remove.filter((other) => other !== tag),
    typed: "",
  };
}

/** Text left in the field counts as a tag to add, so that it is never lost by pressing Send. */
export function readTagDraft(draft: TagDraft): {
  change: TagChange | undefined;
  problem: string | undefined;
} {
  const { add, remove } = withTypedAdded(draft);
  const result =
    add.length + remove.length > 0 ? tagChangeSchema.safeParse({ add, remove }) : undefined;
  return { change: result?.data, problem: result?.error?.issues[0]?.message };
}
