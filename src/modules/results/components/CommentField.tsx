import debounce from 'lodash.debounce';
import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import { saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { COMMENT_MAX_LENGTH } from '@/src/records/fields';
import type { Session } from '@/src/records/session';
import { useBackgroundListener } from '@/src/shared/feedback/use-background-listener';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { TextField } from '@/src/shared/ui/TextField';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

const SAVE_DELAY_MS = 700;
/** The leading call reveals a failing write at the first keystroke, before the screen is left. */
const SAVE_OPTIONS = { leading: true, maxWait: 5000 };

export type CommentFieldHandle = { flushComment: () => void };

type CommentFieldProps = { session: Session; ref: Ref<CommentFieldHandle> };

/** Saves without a button. Both sessions of a bronchodilator test share the test's comment. */
export function CommentField({ session, ref }: CommentFieldProps): ReactElement {
  const { t } = useTranslation('results');
  const { commitWrite, writeError } = useLocalWrite();
  const bdTest = useRecord('bdTest', session.bdPairId);
  const [draft, setDraft] = useState<string | null>(null);
  const [scheduleWrite] = useState(() => debounce(commitWrite, SAVE_DELAY_MS, SAVE_OPTIONS));
  const text = draft ?? (bdTest ?? session).comment ?? '';
  const excessLength = text.length - COMMENT_MAX_LENGTH;
  const error = excessLength > 0 ? t('comment.tooLong', { count: excessLength }) : writeError;
  const guard = useDiscardGuard(error !== undefined);

  useImperativeHandle(ref, () => ({ flushComment: scheduleWrite.flush }), [scheduleWrite]);
  useBackgroundListener(scheduleWrite.flush);
  useEffect(() => scheduleWrite.flush, [scheduleWrite]);

  function saveComment(writer: RecordWriter, newText: string): void {
    const comment = newText.trim() === '' ? null : newText;
    if (bdTest) writer.updateRecord('bdTest', bdTest.id, { comment });
    else saveSessionChanges(writer, session.id, { comment });
  }

  function changeText(newText: string): void {
    setDraft(newText);
    if (newText.length > COMMENT_MAX_LENGTH) return;
    scheduleWrite(
      (writer) => saveComment(writer, newText),
      () => setDraft((latestDraft) => (latestDraft === newText ? null : latestDraft)),
    );
  }

  return (
    <Card>
      <TextField
        multiline
        label={t('comment.label')}
        hint={t('comment.hint')}
        error={error}
        value={text}
        onChangeText={changeText}
        onBlur={scheduleWrite.flush}
      />
      <DiscardGuard guard={guard} />
    </Card>
  );
}
