export type ParseResult<Value, Reason extends string> =
  { isValid: true; value: Value } | { isValid: false; reason: Reason };
