import type { ReactElement } from 'react';

import type { BadgeModel } from '@/src/shared/presentation/display-models';

export function Badge({ label, tone }: BadgeModel): ReactElement {
  return (
    <span className="badge" data-tone={tone}>
      {label}
    </span>
  );
}
