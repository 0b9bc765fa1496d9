import type { ReactElement } from 'react';

import { getTranslator } from '@/src/shared/i18n/i18n';
import type { HeadlineModel } from '@/src/shared/presentation/display-models';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { GradeBadge } from '@/src/shared/ui/GradeBadge';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('results');

/** The leading card of a result whose title is one measured value. */
export function ValueHeadlineCard({ headline }: { headline: HeadlineModel }): ReactElement {
  return (
    <Card variant="leading" gap="tiny">
      <Typography role="heading" variant="largeValue" align="center">
        {headline.title}
      </Typography>
      <Typography variant="secondary" align="center">
        {headline.sentences.join(' ')}
      </Typography>
    </Card>
  );
}

/** The leading card of a result screen. */
export function HeadlineCard({ headline }: { headline: HeadlineModel }): ReactElement {
  const { title, sentences, badges, grade } = headline;

  return (
    <Card variant="leading">
      <Row gap="compact" align="flex-start">
        <Stack gap="tiny" flex={1}>
          <Typography role="heading" variant="headline">
            {title}
          </Typography>
          {sentences.length > 0 && (
            <Typography variant="secondary">{sentences.join(' ')}</Typography>
          )}
        </Stack>
        {grade && (
          <Stack gap="tiny" align="center">
            <GradeBadge grade={grade} size="large" />
            <Typography variant="caption">{t('grade.overall')}</Typography>
          </Stack>
        )}
      </Row>
      {badges.length > 0 && (
        <Row gap="tiny" isWrapping>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Card>
  );
}
