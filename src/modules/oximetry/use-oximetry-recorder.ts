import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDevice } from '@/src/modules/devices/use-device';
import {
  OximetryRecorder,
  type RecorderState,
  type RecordingPlan,
} from '@/src/modules/oximetry/oximetry-recorder';
import { useBackgroundListener } from '@/src/shared/feedback/use-background-listener';
import { useStore } from '@/src/shared/store/store-context';

export type RecorderHandle = RecorderState & { recorder: OximetryRecorder; isConnected: boolean };

export function useOximetryRecorder(plan: RecordingPlan): RecorderHandle {
  const store = useStore();
  const { connection } = useDevice('oximeter');
  const isFocused = useIsFocused();
  const [recorder] = useState(() => new OximetryRecorder(store, plan));
  const state = useSyncExternalStore(recorder.state.subscribe, recorder.state.getState);

  // A countdown must not start underneath the pairing screen, but a running one continues.
  const shouldStream = isFocused || state.status === 'recording' || state.status === 'confirming';
  useEffect(() => {
    if (!connection || !shouldStream) return undefined;
    return recorder.attachOximeter(connection);
  }, [connection, recorder, shouldStream]);

  // This also ends the wait for a signal, or a countdown could start just before iOS suspends the app.
  useBackgroundListener(() => {
    if (shouldStream) recorder.stopRecording('backgrounded');
  });

  return { ...state, recorder, isConnected: connection !== null };
}
