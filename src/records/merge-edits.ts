import isEqual from 'fast-deep-equal';

import { COMMENT_MAX_LENGTH } from '@/src/records/fields';

/** An edit turned base into edited, while other edits turned base into current. */
type Versions<Value> = { base: Value; edited: Value; current: Value };

/** A value of current that an edit replaced without having started from it. */
export type OverwrittenValue = { field: string; lostValue: unknown; keptValue: unknown };

export type MergeOutcome<Fields> = { merged: Fields; overwrittenValues: OverwrittenValue[] };

export type FieldVersions<Fields> = {
  base: NoInfer<Partial<Fields>>;
  edited: NoInfer<Partial<Fields>>;
  current: Fields;
};

const COMMENT_FIELDS = ['comment', 'note'];

function subtractItems<Item>(items: readonly Item[], excludedItems: readonly Item[]): Item[] {
  return items.filter((item) => !excludedItems.some((excluded) => isEqual(excluded, item)));
}

/** Applies the additions and removals of edited to current. */
function mergeSets<Item>({ base, edited, current }: Versions<readonly Item[]>): Item[] {
  return [
    ...subtractItems(current, subtractItems(base, edited)),
    ...subtractItems(edited, [...base, ...current]),
  ];
}

function splitLines(text: string | null): string[] {
  return text ? text.split('\n') : [];
}

/** A comment is saved during typing, so one side can hold the start of a line of the other. */
function listIncompleteLines(lines: string[], otherLines: string[]): string[] {
  return lines.filter(
    (line) => line !== '' && otherLines.some((other) => other !== line && other.startsWith(line)),
  );
}

/** Merges by line, and keeps both versions of a line that both sides changed. */
function mergeLines(versions: Versions<string | null>): string | null {
  const base = splitLines(versions.base);
  const edited = splitLines(versions.edited);
  const current = splitLines(versions.current);
  const editedAdditions = subtractItems(edited, base);
  const currentAdditions = subtractItems(current, base);
  const lines = subtractItems(mergeSets({ base, edited, current }), [
    ...listIncompleteLines(editedAdditions, currentAdditions),
    ...listIncompleteLines(currentAdditions, editedAdditions),
  ]);
  return lines.join('\n') || null;
}

/** Returns undefined when the two values cannot be combined. */
function mergeValue(field: string, versions: Versions<unknown>): unknown {
  const { base, edited, current } = versions;
  if (isEqual(edited, base)) return current;
  if (isEqual(current, base) || isEqual(current, edited)) return edited;
  if ([base, edited, current].every(Array.isArray)) {
    return mergeSets(versions as Versions<unknown[]>);
  }
  if (!COMMENT_FIELDS.includes(field)) return undefined;
  const comment = mergeLines(versions as Versions<string | null>);
  return (comment?.length ?? 0) <= COMMENT_MAX_LENGTH ? comment : undefined;
}

/**
 * The three-way merge of uploads and of open forms. It applies the fields in which edited differs
 * from base to current. Where current differs too, lists merge as sets and comments by line. For
 * any other value, or a comment above COMMENT_MAX_LENGTH, edited overwrites current.
 */
export function mergeEdits<Fields extends object>({
  base,
  edited,
  current,
}: FieldVersions<Fields>): MergeOutcome<Fields> {
  const merged = { ...current };
  const overwrittenValues: OverwrittenValue[] = [];
  for (const field of Object.keys(edited) as (keyof Fields & string)[]) {
    const versions = { base: base[field], edited: edited[field], current: current[field] };
    let value = mergeValue(field, versions);
    if (value === undefined) {
      value = versions.edited;
      overwrittenValues.push({ field, lostValue: versions.current, keptValue: value });
    }
    Object.assign(merged, { [field]: value });
  }
  return { merged, overwrittenValues };
}
