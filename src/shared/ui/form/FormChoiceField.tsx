import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { MultiChipGroup } from '@/src/shared/ui/ChipGroup';
import { Field } from '@/src/shared/ui/Field';
import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';
import type { Option } from '@/src/shared/ui/option';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';

type ChoiceFieldProps = {
  label: string;
  hint?: string;
  options: readonly Option<unknown>[];
  /** The value of a multiChips field is an array. */
  variant?: 'segmented' | 'multiChips';
};

/** A labelled field that shows all of its options at once. */
export function FormChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  variant = 'segmented',
}: FormControlProps<Input, Output> & ChoiceFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const groupProps = { label, options, onChange: field.onChange };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {variant === 'segmented' && <SegmentedControl {...groupProps} value={field.value} />}
      {variant === 'multiChips' && <MultiChipGroup {...groupProps} values={field.value} />}
    </Field>
  );
}
