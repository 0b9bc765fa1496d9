import { useId, type ReactElement } from 'react';

type ControlProps = {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
};

export type FieldProps = { label: string; hint?: string; error?: string };

/** Connects a label, a hint and an error to the control that children renders. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactElement }): ReactElement {
  const id = useId();
  const descriptionId = `${id}-description`;

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        className: 'input',
        'aria-invalid': error !== undefined,
        'aria-describedby': descriptionId,
      })}
      <div id={descriptionId}>
        {error && (
          <p role="alert" className="field-error">
            {error}
          </p>
        )}
        {hint && <p className="caption">{hint}</p>}
      </div>
    </div>
  );
}
