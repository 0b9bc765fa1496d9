import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Input is the type of the form's values, and Output the type that its schema converts them to. */
export type FormControlProps<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};
