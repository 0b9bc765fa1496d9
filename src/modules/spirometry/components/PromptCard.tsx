import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CoachPrompt } from '@/src/clinical/signal/coach';
import type { LiveFrame, TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import { useFrameValue } from '@/src/modules/spirometry/live/use-frame-value';
import { useSpokenPrompt } from '@/src/shared/feedback/use-spoken-prompt';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors, radii, textStyles } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('spirometry');

/** A longer prompt needs smaller text to fit on one line of a window 360 wide. */
const MAX_LARGE_PROMPT_LENGTH = 17;

type PromptCardProps = { recorder: TrialRecorder; hasPlateauMeter: boolean };

function selectPrompt({ prompt, restartPhaseIndex }: LiveFrame): CoachPrompt | 'restart' {
  return prompt === 'breathe' && restartPhaseIndex > 0 ? 'restart' : prompt;
}

function selectPlateauProgress({ expiration }: LiveFrame): number {
  return expiration?.plateauProgress ?? 0;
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
  const prompt = useSyncExternalStore(recorder.subscribe, () => selectPrompt(recorder.getState()));
  const baselineFault = useSyncExternalStore(
    recorder.subscribe,
    () => recorder.getState().baselineFault,
  );
  const { text, englishText } = useSpokenPrompt(`prompt.${prompt}`);
  const isZeroingAgain = prompt === 'holdStill' && baselineFault !== null;

  return (
    <Card variant="tinted" padding="compact">
      <View>
        <View style={styles.prompt}>
          <Typography
            role="heading"
            variant={text.length > MAX_LARGE_PROMPT_LENGTH ? 'value' : 'largeValue'}
            color="primary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {text}
          </Typography>
        </View>
        {englishText ? (
          <Typography variant="label" align="center">
            {englishText}
          </Typography>
        ) : null}
      </View>
      {hasPlateauMeter && <PlateauMeter recorder={recorder} />}
      <Row justify={hasPlateauMeter ? 'space-between' : 'center'}>
        {isZeroingAgain ? (
          <Typography variant="captionStrong" color="warning">
            {t(`zeroRetry.${baselineFault}`)}
          </Typography>
        ) : (
          <Typography variant="caption">{t(`promptHint.${prompt}`)}</Typography>
        )}
        {hasPlateauMeter && <Typography variant="caption">{t('live.plateau')}</Typography>}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: textStyles.largeValue.lineHeight, justifyContent: 'center' },
  track: { height: 10, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.card },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
