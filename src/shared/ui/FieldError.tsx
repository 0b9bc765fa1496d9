import type { ReactElement } from 'react';

import { Icon } from '@/src/shared/ui/Icon';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';
import { useAnnouncement } from '@/src/shared/ui/use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Row gap="tiny" align="flex-start">
      <Icon name="error-outline" size="small" color="danger" />
      <Typography role="alert" variant="smallLabel" color="danger">
        {message}
      </Typography>
    </Row>
  );
}
