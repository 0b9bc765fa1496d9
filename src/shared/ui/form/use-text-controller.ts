import { type FieldValues, type RefCallBack, useController } from 'react-hook-form';

import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';

type ControlledTextProps = {
  ref: RefCallBack;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

export type UncontrolledProps<Props> = Omit<Props, keyof ControlledTextProps>;

/** Connects a text input to its form. The ref lets a failed submit focus the first invalid input. */
export function useTextController<Input extends FieldValues, Output>(
  controlProps: FormControlProps<Input, Output>,
): ControlledTextProps {
  const { field, fieldState } = useController(controlProps);
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
