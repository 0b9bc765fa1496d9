import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootNavigation } from '@/src/shared/navigation/routes';
import { Button } from '@/src/shared/ui/Button';

export function ReviewTrialsButton({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<RootNavigation>();
  return (
    <Button
      label={t('screen.reviewTrials')}
      variant="secondary"
      onPress={() => navigation.navigate('TrialReview', { sessionId })}
    />
  );
}
