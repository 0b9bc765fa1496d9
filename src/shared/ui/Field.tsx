import type { PropsWithChildren, ReactElement } from 'react';

import { FieldError } from '@/src/shared/ui/FieldError';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export type FieldProps = { label: string; hint?: string; error?: string };

/** Shows a label above a control, and its error or else its hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Stack gap="tiny">
      <Typography variant="label">{label}</Typography>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
    </Stack>
  );
}
