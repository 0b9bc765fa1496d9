import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOpenOnOtherDevice } from '@/src/modules/sessions/use-is-open-on-other-device';
import type { Session } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { Button } from '@/src/shared/ui/Button';

const LABEL_KEYS = { TrialReview: 'review.action', CorrectDetails: 'form.title' } as const;

type CorrectionButtonProps = { session: Session; routeName: keyof typeof LABEL_KEYS };

/** Renders nothing while the test is in progress on another phone. */
export function CorrectionButton({
  session,
  routeName,
}: CorrectionButtonProps): ReactElement | null {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation<RootNavigation>();
  if (useIsOpenOnOtherDevice(session)) return null;
  return (
    <Button
      label={t(LABEL_KEYS[routeName])}
      variant="secondary"
      onPress={() => navigation.navigate(routeName, { sessionId: session.id })}
    />
  );
}
