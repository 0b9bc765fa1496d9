import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO_GEOMETRY } from '@/src/shared/branding/logo-geometry';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors } from '@/src/shared/theme/tokens';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('ui');

const MARK_SIZE = 48;

/** The mark and the wordmark. */
export function Logo(): ReactElement {
  const { size, cornerRadius, strokeWidth, loopPath } = LOGO_GEOMETRY;

  return (
    <Row gap="compact" justify="center">
      <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={cornerRadius} fill={colors.primary} />
        <Path
          d={loopPath}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
      <Typography variant="title" color="primary">
        {t('appName')}
      </Typography>
    </Row>
  );
}
