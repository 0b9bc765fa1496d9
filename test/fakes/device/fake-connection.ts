import type { Unsubscribe } from '@/src/lib/bluetooth/device-link';
import { startPacedTimer } from '@/test/fakes/device/paced-timer';

type StreamOptions = {
  intervalMs: number;
  onTick: (tickIndex: number) => void;
  onDisconnect: () => void;
};

/** The lifecycle that both simulated devices share. */
export type FakeConnection = {
  isOpen: () => boolean;
  isStreaming: () => boolean;
  startStream: (options: StreamOptions) => Unsubscribe;
  disconnect: () => Promise<void>;
  dropConnection: () => void;
};

export function createFakeConnection(onConnectionLost: () => void): FakeConnection {
  const disconnectHandlers = new Set<() => void>();
  let isOpen = true;

  async function disconnect(): Promise<void> {
    isOpen = false;
    disconnectHandlers.forEach((handleDisconnect) => handleDisconnect());
  }

  function startStream({ intervalMs, onTick, onDisconnect }: StreamOptions): Unsubscribe {
    const stopTimer = startPacedTimer(intervalMs, isOpen ? onTick : handleDisconnect);
    function stopStream(): void {
      stopTimer();
      disconnectHandlers.delete(handleDisconnect);
    }
    function handleDisconnect(): void {
      stopStream();
      onDisconnect();
    }
    if (isOpen) disconnectHandlers.add(handleDisconnect);
    return stopStream;
  }

  return {
    isOpen: () => isOpen,
    isStreaming: () => disconnectHandlers.size > 0,
    startStream,
    disconnect,
    dropConnection() {
      if (!isOpen) return;
      void disconnect();
      onConnectionLost();
    },
  };
}
