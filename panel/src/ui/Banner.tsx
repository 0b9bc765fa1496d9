import type { ReactElement } from 'react';

import type { Tone } from '@/src/shared/theme/tokens';

export function Banner({ tone, text }: { tone: Tone; text: string }): ReactElement {
  return (
    <p role={tone === 'danger' ? 'alert' : 'status'} className="banner user-text" data-tone={tone}>
      {text}
    </p>
  );
}
