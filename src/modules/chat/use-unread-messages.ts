import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  countUnreadConversations,
  countUnreadMessages,
  markConversationRead,
} from '@/src/modules/chat/unread-messages';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

export function useUnreadConversationCount(): number {
  return useLocalQuery(countUnreadConversations);
}

function useIsAppVisible(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** Marks the patient's messages as read while the screen is focused and the app is visible. */
export function useMarkConversationRead(patientId: string): void {
  const store = useStore();
  const unreadCount = useLocalQuery(countUnreadMessages, patientId);
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();

  useEffect(() => {
    if (unreadCount === 0 || !isFocused || !isAppVisible) return;
    // Each batch lowers unreadCount, which schedules the next one. A failed write ends the sequence.
    const timer = setTimeout(() =>
      store.tryTransaction((writer) => markConversationRead(writer, patientId)),
    );
    return () => clearTimeout(timer);
  }, [store, patientId, unreadCount, isFocused, isAppVisible]);
}
