import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { LiveFrame, TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';

/** Passes selectValue of each frame to the UI thread, without a render. Keep selectValue stable. */
export function useFrameValue<Value>(
  recorder: TrialRecorder,
  selectValue: (frame: LiveFrame) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(selectValue(recorder.getState()));

  useEffect(() => {
    const updateValue = (): void => sharedValue.set(selectValue(recorder.getState()));
    updateValue();
    return recorder.subscribe(updateValue);
  }, [recorder, selectValue, sharedValue]);

  return sharedValue;
}
