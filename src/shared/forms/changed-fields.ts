/**
 * Returns the fields that differ from initialRecord, the copy that the form opened with. Saving only
 * these keeps an edit to another field that arrived from the server while the form was open.
 */
export function getChangedFields<Fields extends object>(
  initialRecord: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialRecord[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
