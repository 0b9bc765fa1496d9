import type { ReactElement, ReactNode } from 'react';

type PlaceholderProps = { title: string; message: string; children?: ReactNode };

/** An empty, offline or error state. children holds its action. */
export function Placeholder({ title, message, children }: PlaceholderProps): ReactElement {
  return (
    <div role="status" className="card stack tight placeholder">
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {children}
    </div>
  );
}
