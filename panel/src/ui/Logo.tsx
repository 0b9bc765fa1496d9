import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LOGO_GEOMETRY } from '@/src/shared/branding/logo-geometry';
import { colors } from '@/src/shared/theme/tokens';

export function Logo(): ReactElement {
  const { t } = useTranslation('ui');
  const { size, cornerRadius, strokeWidth, loopPath } = LOGO_GEOMETRY;

  return (
    <div className="logo">
      <svg aria-hidden viewBox={`0 0 ${size} ${size}`} strokeLinejoin="round">
        <rect width={size} height={size} rx={cornerRadius} fill={colors.primary} />
        <path d={loopPath} fill="none" stroke={colors.onPrimary} strokeWidth={strokeWidth} />
      </svg>
      {t('appName')}
    </div>
  );
}
