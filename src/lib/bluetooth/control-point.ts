import type { FlowFailure } from '@/src/lib/bluetooth/device-link';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import {
  CONTROL_POINT_UUID,
  parseControlResponse,
  SPIROMETER_SERVICE_UUID,
} from '@/src/lib/bluetooth/spirometer-profile';
import { logError } from '@/src/lib/error-log/error-log';

const COMMAND_TIMEOUT_MS = 5000;

/** Resolves with null on success and never rejects. The first byte of command is its opcode. */
type SendCommand = (command: number[]) => Promise<FlowFailure | null>;

type PendingCommand = { opcode: number; resolve: (failure: FlowFailure | null) => void };

/** Sends commands one at a time, because a device answers "busy" to an overlapping one. */
export function openControlPoint(client: GattClient): SendCommand {
  let pendingCommand: PendingCommand | null = null;
  let lastResult: Promise<FlowFailure | null> = Promise.resolve(null);

  client.addCloseListener(() => pendingCommand?.resolve('disconnected'));
  client.monitor(SPIROMETER_SERVICE_UUID, CONTROL_POINT_UUID, (packet) => {
    const response = parseControlResponse(packet);
    if (response && response.opcode === pendingCommand?.opcode) {
      pendingCommand.resolve(response.failure);
    }
  });

  async function executeCommand(command: number[]): Promise<FlowFailure | null> {
    if (client.isClosed()) return 'disconnected';

    const timer = setTimeout(() => pendingCommand?.resolve('timeout'), COMMAND_TIMEOUT_MS);
    const failure = await new Promise<FlowFailure | null>((resolve) => {
      pendingCommand = { opcode: command[0], resolve };
      client.write(SPIROMETER_SERVICE_UUID, CONTROL_POINT_UUID, command).catch((error) => {
        logError('bluetooth.command', error);
        resolve('command_failed');
      });
    });
    clearTimeout(timer);
    pendingCommand = null;
    return failure;
  }

  return (command) => {
    lastResult = lastResult.then(() => executeCommand(command));
    return lastResult;
  };
}
