import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlowTrial } from '@/src/modules/spirometry/flow-trial';
import type {
  SessionProgress,
  TrialQuality,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { listReviewActions, type ReviewAction } from '@/src/modules/spirometry/review-actions';
import { Button } from '@/src/shared/ui/Button';
import { Columns } from '@/src/shared/ui/Columns';

type ReviewButtonsProps = {
  trial: FlowTrial;
  quality: TrialQuality;
  progress: SessionProgress;
  onAction: (action: ReviewAction) => void;
  /** Closes a reopened trial without changing its decision. */
  onClose: () => void;
};

export function ReviewButtons({
  trial,
  quality,
  progress,
  onAction,
  onClose,
}: ReviewButtonsProps): ReactElement {
  const { t } = useTranslation(['spirometry', 'common']);

  function renderButton(action: ReviewAction, variant: 'primary' | 'secondary'): ReactElement {
    return (
      <Button
        key={action}
        variant={variant}
        label={t(`review.actions.${action}`)}
        onPress={() => onAction(action)}
      />
    );
  }

  if (trial.accepted !== null) {
    return (
      <Columns>
        {renderButton(trial.accepted ? 'reject' : 'accept', 'secondary')}
        <Button label={t('common:done')} onPress={onClose} />
      </Columns>
    );
  }
  const [advisedAction, ...otherActions] = listReviewActions(trial.index, quality, progress);
  return (
    <>
      {renderButton(advisedAction, 'primary')}
      <Columns>{otherActions.map((action) => renderButton(action, 'secondary'))}</Columns>
    </>
  );
}
