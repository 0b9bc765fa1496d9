import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LiveChart } from '@/src/modules/spirometry/components/LiveChart';
import { LiveValueTile } from '@/src/modules/spirometry/components/LiveValueTile';
import { PromptCard } from '@/src/modules/spirometry/components/PromptCard';
import { TrialStepper } from '@/src/modules/spirometry/components/TrialStepper';
import {
  type ActiveRecording,
  type TrialOutcome,
  useFlowStream,
} from '@/src/modules/spirometry/live/use-flow-stream';
import type {
  ManoeuvreDefinition,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { SERIES_PAINTS } from '@/src/shared/charts/forced-series';
import { MuteButton } from '@/src/shared/feedback/MuteButton';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Columns } from '@/src/shared/ui/Columns';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useWindowSizeClass } from '@/src/shared/ui/use-window-size-class';

type LiveTrialViewProps = {
  definition: ManoeuvreDefinition;
  state: TestState;
  identityLine: string;
  recording: ActiveRecording;
  onEnd: (outcome: TrialOutcome) => void;
};

/** The spirometer streams for as long as this view is mounted. */
export function LiveTrialView({
  definition,
  state,
  identityLine,
  recording,
  onEnd,
}: LiveTrialViewProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const { isShort } = useWindowSizeClass();
  const endTrial = useFlowStream(recording, onEnd);
  const [plots] = useState(() => definition.createLivePlots(state));
  const { recorder } = recording;
  const { trials, baselineTrial, units } = state;
  const { trialLimit } = definition.assessProgress(state);
  const index = trials.length + 1;
  const paint = baselineTrial ? SERIES_PAINTS.post : SERIES_PAINTS.current;

  return (
    <ScreenLayout
      header="close"
      gutter="narrow"
      title={t('trialTitle', { index, trialLimit })}
      subtitle={identityLine}
      action={<MuteButton />}
      footerVariant="plain"
      footer={
        <Columns>
          <Button variant="text" label={t('live.cancel')} onPress={() => endTrial('cancelled')} />
          <Button variant="text" label={t('live.finish')} onPress={() => endTrial('finished')} />
        </Columns>
      }
    >
      <PromptCard recorder={recorder} hasPlateauMeter={definition.hasPlateauMeter} />
      <Card variant="leading" padding="compact" gap="tiny" style={styles.charts}>
        {plots.map((plot, plotIndex) => (
          <LiveChart key={plotIndex} plot={plot} recorder={recorder} paint={paint} />
        ))}
      </Card>
      <Columns>
        {definition.readouts.map((readout) => (
          <LiveValueTile key={readout.label} recorder={recorder} readout={readout} units={units} />
        ))}
      </Columns>
      {!isShort && <TrialStepper trials={trials} trialLimit={trialLimit} currentIndex={index} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ charts: { flexGrow: 1 } });
