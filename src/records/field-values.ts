/** Values by field name. */
export type FieldValues = Record<string, unknown>;

export function pickFields<Fields extends object>(
  record: Fields,
  fields: readonly string[],
): Partial<Fields> {
  const entries = Object.entries(record).filter(([field]) => fields.includes(field));
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function omitFields<Fields extends object>(
  record: Fields,
  fields: readonly string[],
): Partial<Fields> {
  return pickFields(
    record,
    Object.keys(record).filter((field) => !fields.includes(field)),
  );
}
