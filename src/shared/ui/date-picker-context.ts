import { type ComponentType, createContext } from 'react';

export type DatePickerProps = {
  mode: 'date' | 'time';
  title: string;
  /** The selection on opening, in local time. */
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

/** A dialog that is open for as long as it is mounted. The entry point supplies it. */
export type DatePicker = ComponentType<DatePickerProps>;

export const DatePickerContext = createContext<DatePicker>(() => {
  throw new Error('DatePickerContext has no provider');
});
