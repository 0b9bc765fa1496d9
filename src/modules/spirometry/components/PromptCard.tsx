import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CoachPrompt } from '@/src/clinical/signal/coach';
import type { LiveFrame, TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import { useFrameValue } from '@/src/modules/spirometry/live/use-frame-value';
import { useSpokenPrompt } from '@/src/shared/feedback/use-spoken-prompt';
import { colors, radii } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

type PromptCardProps = { recorder: TrialRecorder; hasPlateauMeter: boolean };

/** The spirometer sends no samples until it has zeroed its sensor. */
function selectPrompt({ flowSamples, prompt }: LiveFrame): CoachPrompt | 'zeroing' {
  return flowSamples.length === 0 ? 'zeroing' : prompt;
}

function selectPlateauProgress({ plateauProgress }: LiveFrame): number {
  return plateauProgress;
}

function PlateauMeter({ recorder }: { recorder: TrialRecorder }): ReactElement {
  const progress = useFrameValue(recorder, selectPlateauProgress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

export function PromptCard({ recorder, hasPlateauMeter }: PromptCardProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const prompt = useSyncExternalStore(recorder.subscribe, () => selectPrompt(recorder.getState()));
  useSpokenPrompt(prompt === 'zeroing' ? 'prompt.holdStill' : `prompt.${prompt}`);

  return (
    <Card variant="tinted" padding="compact">
      <Typography
        role="heading"
        variant="largeValue"
        color="primary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`prompt.${prompt}`)}
      </Typography>
      {hasPlateauMeter && <PlateauMeter recorder={recorder} />}
      <Row justify={hasPlateauMeter ? 'space-between' : 'center'}>
        <Typography variant="caption">{t(`promptHint.${prompt}`)}</Typography>
        {hasPlateauMeter && <Typography variant="caption">{t('live.plateau')}</Typography>}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.card },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
