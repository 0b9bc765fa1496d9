import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LiveChart } from '@/src/modules/spirometry/components/LiveChart';
import { LiveValueTile } from '@/src/modules/spirometry/components/LiveValueTile';
import { PromptCard } from '@/src/modules/spirometry/components/PromptCard';
import type { TestViewProps } from '@/src/modules/spirometry/components/test-view-props';
import { DandelionScene } from '@/src/modules/spirometry/incentive/DandelionScene';
import { type ActiveRecording, useFlowStream } from '@/src/modules/spirometry/live/use-flow-stream';
import { estimateExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import { SERIES_PAINTS } from '@/src/shared/charts/forced-series';
import { MuteButton } from '@/src/shared/feedback/MuteButton';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Columns } from '@/src/shared/ui/Columns';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Row } from '@/src/shared/ui/Row';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

const t = getTranslator('spirometry');

type LiveTrialViewProps = TestViewProps & { recording: ActiveRecording };

function LiveCurves({
  definition,
  state,
  recording: { recorder },
}: LiveTrialViewProps): ReactElement {
  const [plots] = useState(() => definition.createLivePlots(state));
  const paint = state.baselineTrial ? SERIES_PAINTS.post : SERIES_PAINTS.current;

  return (
    <>
      <Card variant="leading" padding="compact" gap="tiny" style={styles.charts}>
        {plots.map((plot, plotIndex) => (
          <LiveChart key={plotIndex} plot={plot} recorder={recorder} paint={paint} />
        ))}
      </Card>
      <Columns>
        {definition.readouts.map((readout) => (
          <LiveValueTile key={readout} recorder={recorder} readout={readout} units={state.units} />
        ))}
      </Columns>
    </>
  );
}

function TrialDisplay(props: LiveTrialViewProps): ReactElement {
  const [expectedValues] = useState(() => estimateExpectedValues(props.state));
  const { recorder } = props.recording;
  return (
    <>
      <PromptCard recorder={recorder} hasPlateauMeter={props.definition.hasPlateauMeter} />
      {props.display === 'curves' ? (
        <LiveCurves {...props} />
      ) : (
        <DandelionScene recorder={recorder} expectedValues={expectedValues} />
      )}
    </>
  );
}

/** The spirometer streams for as long as this view is mounted. */
export function LiveTrialView(props: LiveTrialViewProps): ReactElement {
  const { definition, state, identityLine, trialRecording, recording, display, onDisplayChange } =
    props;
  const endTrial = useFlowStream(recording, trialRecording.endTrial);
  const { isPractice } = recording;
  const { trialLimit } = definition.assessProgress(state);
  const index = state.trials.length + 1;
  const isDandelion = display === 'dandelion';
  const [hasDisplaySwitch] = useState(isDandelion);

  return (
    <ScreenLayout
      header="close"
      gutter="narrow"
      title={isPractice ? t('practice.title') : t('trialTitle', { index, trialLimit })}
      subtitle={identityLine}
      action={
        <Row gap="none">
          {hasDisplaySwitch && (
            <IconButton
              icon={isDandelion ? 'show-chart' : 'local-florist'}
              label={t(isDandelion ? 'live.showCurves' : 'live.showDandelion')}
              onPress={() => onDisplayChange(isDandelion ? 'curves' : 'dandelion')}
            />
          )}
          <MuteButton />
        </Row>
      }
      footerVariant="plain"
      footer={
        <Columns>
          <Button variant="text" label={t('live.cancel')} onPress={() => endTrial('cancelled')} />
          <Button variant="text" label={t('live.finish')} onPress={() => endTrial('finished')} />
        </Columns>
      }
    >
      <DeferredSections>
        <TrialDisplay {...props} />
      </DeferredSections>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ charts: { flexGrow: 1 } });
