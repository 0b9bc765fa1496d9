import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/shared/ui/Card';
import { Typography } from '@/src/shared/ui/Typography';

type ControlSectionProps = { title: string; children: ReactNode };

export function ControlSection({ title, children }: ControlSectionProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <Card gap="compact">
        <Typography variant="cardTitle">{title}</Typography>
        {children}
      </Card>
    </View>
  );
}
