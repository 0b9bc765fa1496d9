/** Returns the trimmed values, or throws an error that names every missing variable. */
export function requireVariables<Name extends string>(
  variables: Record<Name, string | undefined>,
): Record<Name, string> {
  const entries = Object.entries<string | undefined>(variables).map(([name, value]) => [
    name,
    value?.trim(),
  ]);
  const missingNames = entries.filter(([, value]) => !value).map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. Copy .env.example to .env, fill it in and rebuild.`,
    );
  }
  return Object.fromEntries(entries);
}
