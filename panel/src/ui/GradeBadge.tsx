import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Grade } from '@/src/records/session';
import { GRADE_TONES } from '@/src/shared/presentation/labels';

export function GradeBadge({ grade }: { grade: Grade }): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <span
      role="img"
      aria-label={t('grade', { grade })}
      className="grade"
      data-tone={GRADE_TONES[grade]}
    >
      {grade}
    </span>
  );
}
