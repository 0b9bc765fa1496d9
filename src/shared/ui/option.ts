/** One choice of a SegmentedControl, ChipGroup or SelectField. */
export type Option<Value> = { value: Value; label: string };
