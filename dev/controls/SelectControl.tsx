import type { ReactElement } from 'react';

import { SelectField } from '@/src/shared/ui/SelectField';

type SelectControlProps<Value extends string> = {
  label: string;
  optionLabels: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
};

export function SelectControl<Value extends string>({
  optionLabels,
  ...fieldProps
}: SelectControlProps<Value>): ReactElement {
  const values = Object.keys(optionLabels) as Value[];
  const options = values.map((value) => ({ value, label: optionLabels[value] }));
  return <SelectField options={options} {...fieldProps} />;
}
