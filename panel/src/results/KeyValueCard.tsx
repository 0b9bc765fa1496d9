import type { ReactElement } from 'react';

import type { KeyValueModel } from '@/src/shared/presentation/display-models';

type KeyValueCardProps = { title: string; rows: KeyValueModel[]; layout?: 'inline' | 'stacked' };

export function KeyValueCard({
  title,
  rows,
  layout = 'inline',
}: KeyValueCardProps): ReactElement | null {
  if (rows.length === 0) return null;

  return (
    <section className="card stack tight">
      <h3>{title}</h3>
      <dl className={`key-values ${layout}`}>
        {rows.map(({ label, value }, rowIndex) => (
          <div key={rowIndex}>
            <dt>{label}</dt>
            {value.split('\n').map((line, lineIndex) => (
              <dd key={lineIndex} className="user-text">
                {line}
              </dd>
            ))}
          </div>
        ))}
      </dl>
    </section>
  );
}
