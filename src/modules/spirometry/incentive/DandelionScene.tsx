import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { calculateIncentiveProgress } from '@/src/modules/spirometry/incentive/incentive-progress';
import {
  Blossom,
  BlowingFace,
  Flower,
  Head,
  Hills,
  LaughingFace,
  Rainbow,
  RAINBOW_RADIUS,
  Sky,
  SmilingFace,
  Stem,
} from '@/src/modules/spirometry/incentive/scene-artwork';
import { FLOWERS, HEAD, SCENE_SIZE, SEEDS } from '@/src/modules/spirometry/incentive/scene-layout';
import { SceneLayer } from '@/src/modules/spirometry/incentive/SceneLayer';
import { Seed } from '@/src/modules/spirometry/incentive/Seed';
import type { LiveFrame, TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import { useFrameValue } from '@/src/modules/spirometry/live/use-frame-value';
import type { ExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import { illustrationColors } from '@/src/shared/theme/illustration-colors';
import { radii } from '@/src/shared/theme/tokens';

const SKY_COLORS = [illustrationColors.skyTop, illustrationColors.skyBottom] as const;
const MIN_HEIGHT = 240;
const HILLS_HEIGHT = 90;
const BLOSSOM_RADIUS = 66;
const FLOWER_RADIUS = 24;
const MAX_LEAN_DEG = { inspiration: -5, expiration: 12 };
const LEAN_TIMING = { duration: 200 };

type DandelionSceneProps = { recorder: TrialRecorder; expectedValues: ExpectedValues };
type DandelionProps = DandelionSceneProps & { releasedCount: SharedValue<number> };

/** Leans with the flow. The angle is an integer, so sensor noise starts no animation. */
function Dandelion({ recorder, expectedValues, releasedCount }: DandelionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const selectLeanDeg = useCallback(
    ({ flowSamples }: LiveFrame) => {
      if (isMotionReduced) return 0;
      const { inspiration, expiration } = MAX_LEAN_DEG;
      const leanDeg = (expiration * (flowSamples.at(-1) ?? 0)) / expectedValues.expectedFlowLps;
      return Math.round(Math.max(inspiration, Math.min(expiration, leanDeg)));
    },
    [isMotionReduced, expectedValues],
  );
  const leanDeg = useFrameValue(recorder, selectLeanDeg);
  const leanStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${leanDeg.get()}deg`, LEAN_TIMING) }],
  }));
  const headProps = { ...HEAD, releasedCount };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.dandelion, leanStyle]}>
      <Stem />
      {SEEDS.map((_, index) => (
        <Seed key={index} index={index} releasedCount={releasedCount} />
      ))}
      <SceneLayer {...headProps} radius={BLOSSOM_RADIUS} minCount={SEEDS.length}>
        <Blossom radius={BLOSSOM_RADIUS} />
      </SceneLayer>
      <SceneLayer {...headProps} minCount={0}>
        <Head />
      </SceneLayer>
      <SceneLayer {...headProps} minCount={0} maxCount={0}>
        <SmilingFace />
      </SceneLayer>
      <SceneLayer {...headProps} minCount={1} maxCount={SEEDS.length - 1}>
        <BlowingFace />
      </SceneLayer>
      <SceneLayer {...headProps} minCount={SEEDS.length}>
        <LaughingFace />
      </SceneLayer>
    </Animated.View>
  );
}

/** The children's incentive: the blow releases the seeds, and a complete one makes the plant flower. */
export function DandelionScene({ recorder, expectedValues }: DandelionSceneProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const selectReleasedCount = useCallback(
    ({ expiration }: LiveFrame) =>
      Math.floor(SEEDS.length * calculateIncentiveProgress(expiration, expectedValues)),
    [expectedValues],
  );
  const releasedCount = useFrameValue(recorder, selectReleasedCount);

  function renderScene({ width, height }: LayoutRectangle): ReactElement {
    const scale = Math.min(width, height) / SCENE_SIZE;
    const sceneStyle = [styles.scene, { transform: [{ scale }] }];
    return (
      <>
        <View style={styles.sky}>
          <Sky width={width} />
        </View>
        <View style={sceneStyle}>
          <SceneLayer
            x={SCENE_SIZE / 2}
            y={RAINBOW_RADIUS}
            radius={RAINBOW_RADIUS}
            releasedCount={releasedCount}
            minCount={SEEDS.length}
          >
            <Rainbow />
          </SceneLayer>
        </View>
        <View style={styles.hills}>
          <Hills width={width} height={HILLS_HEIGHT * scale} />
        </View>
        <View style={sceneStyle}>
          {FLOWERS.map(({ x, y, seedCount }, index) => (
            <SceneLayer
              key={index}
              x={x}
              y={y}
              radius={FLOWER_RADIUS}
              releasedCount={releasedCount}
              minCount={seedCount}
            >
              <Flower index={index} />
            </SceneLayer>
          ))}
          <Dandelion
            recorder={recorder}
            expectedValues={expectedValues}
            releasedCount={releasedCount}
          />
        </View>
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('live.dandelionSummary')}
      style={styles.card}
      testID="live-display"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <LinearGradient colors={SKY_COLORS} style={StyleSheet.absoluteFill} />
      {layout && renderScene(layout)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: MIN_HEIGHT, borderRadius: radii.leadingCard, overflow: 'hidden' },
  sky: { position: 'absolute', top: 0 },
  hills: { position: 'absolute', bottom: 0 },
  scene: {
    position: 'absolute',
    bottom: 0,
    left: '50%',
    marginLeft: -SCENE_SIZE / 2,
    width: SCENE_SIZE,
    height: SCENE_SIZE,
    transformOrigin: 'bottom',
  },
  dandelion: { transformOrigin: `${HEAD.x}px ${SCENE_SIZE}px` },
});
