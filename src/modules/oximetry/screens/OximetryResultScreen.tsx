import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getOximetryContext, getOximetrySamples } from '@/src/clinical/oximetry/evaluate-oximetry';
import { includesExercise, isExerciseEndedByClinician } from '@/src/clinical/oximetry/sit-to-stand';
import { EndReasonCard } from '@/src/modules/oximetry/components/EndReasonCard';
import { RepetitionsDialog } from '@/src/modules/oximetry/components/RepetitionsDialog';
import { TraceCard } from '@/src/modules/oximetry/components/TraceCard';
import { saveContextChanges } from '@/src/modules/oximetry/recordings-repository';
import { ResultLayout } from '@/src/modules/results/components/ResultLayout';
import type { ExerciseEndReason } from '@/src/records/oximetry';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { presentOximetry } from '@/src/shared/presentation/oximetry/present-oximetry';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Button } from '@/src/shared/ui/Button';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { HeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { TileRow } from '@/src/shared/ui/results/TileRow';
import { Typography } from '@/src/shared/ui/Typography';

type ExerciseControlsProps = { session: Session; durationS: number };

/** What the clinician observed, which can be entered after the recording too. */
function ExerciseControls({ session, durationS }: ExerciseControlsProps): ReactElement {
  const { t } = useTranslation('oximetry');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { commitWrite, writeError } = useLocalWrite();
  const context = getOximetryContext(session);
  const { repetitionCount, exercise } = context;

  function saveEndReason(endReason: ExerciseEndReason): void {
    const changes = { exercise: exercise && { ...exercise, endReason } };
    commitWrite((writer) => saveContextChanges(writer, session.id, changes));
  }

  return (
    <>
      {isExerciseEndedByClinician(context, durationS) && (
        <EndReasonCard
          endReason={exercise?.endReason}
          error={writeError}
          onChange={saveEndReason}
        />
      )}
      <Button
        label={t(repetitionCount === null ? 'repetitions.enter' : 'repetitions.change')}
        variant="secondary"
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <RepetitionsDialog
          sessionId={session.id}
          repetitionCount={repetitionCount}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

function OximetrySections({ details }: { details: SessionDetails }): ReactElement {
  const { t } = useTranslation('oximetry');
  const model = useMemo(() => presentOximetry(details), [details]);
  const context = getOximetryContext(details.session);
  const samples = getOximetrySamples(details.trials);

  return (
    <>
      <HeadlineCard headline={model.headline} />
      <NoticeList notices={model.notices} />
      <TileRow tiles={model.tiles} />
      <DeferredSections>
        <TraceCard samples={samples} context={context} hasHeartRate />
        <KeyValueCard rows={model.summaryRows} />
        <KeyValueCard title={t('section.sitToStand')} rows={model.sitToStandRows} />
        {includesExercise(context, samples.length) && (
          <ExerciseControls session={details.session} durationS={samples.length} />
        )}
        <KeyValueCard title={t('section.recording')} rows={model.recordingRows} />
        <Typography variant="caption">{model.footnote}</Typography>
      </DeferredSections>
    </>
  );
}

export function OximetryResultScreen({ route }: RootScreenProps<'OximetryResult'>): ReactElement {
  return (
    <ResultLayout sessionId={route.params.sessionId}>
      {({ details, commonSections }) => (
        <>
          <OximetrySections details={details} />
          {commonSections}
        </>
      )}
    </ResultLayout>
  );
}
