import { type ReactElement, useState } from 'react';
import type { ZodType } from 'zod';

import { parseRecordingFile } from '@/dev/controls/recording-file';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { SelectField } from '@/src/shared/ui/SelectField';

/** Resolves with null when the user cancels. */
export type PickTextFile = () => Promise<string | null>;

type ReplayControlProps<Recording> = {
  schema: ZodType<Recording>;
  pickTextFile: PickTextFile;
  queueLength: number;
  onQueue: (recording: Recording) => void;
  onClearQueue: () => void;
};

export function ReplayControl<Recording extends { id?: string }>({
  schema,
  pickTextFile,
  queueLength,
  onQueue,
  onClearQueue,
}: ReplayControlProps<Recording>): ReactElement {
  const [recordings, setRecordings] = useState<(Recording & { id: string })[]>([]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function loadFile(): Promise<void> {
    try {
      const text = await pickTextFile();
      if (text === null) return;
      setRecordings(parseRecordingFile(text, schema));
      setSelectedIndex(0);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
  }

  /** The trials of one session are usually consecutive, so the selection advances. */
  function queueRecording(): void {
    onQueue(recordings[selectedIndex]);
    setSelectedIndex(Math.min(selectedIndex + 1, recordings.length - 1));
  }

  return (
    <>
      <Button variant="secondary" icon="upload-file" label="Replay a file" onPress={loadFile} />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {recordings.length > 0 && (
        <>
          <SelectField
            label="Recording"
            options={recordings.map(({ id }, index) => ({ value: String(index), label: id }))}
            value={String(selectedIndex)}
            onChange={(value) => setSelectedIndex(Number(value))}
          />
          <Button variant="secondary" label="Add to queue" onPress={queueRecording} />
        </>
      )}
      {queueLength > 0 && (
        <Banner
          tone="info"
          message={`${queueLength} queued, played in order`}
          action={{ label: 'Clear queue', onPress: onClearQueue }}
        />
      )}
    </>
  );
}
