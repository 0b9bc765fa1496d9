import debounce from 'lodash.debounce';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordWriter } from '@/src/lib/database/record-writer';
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

export type CommentFieldHandle = {
  /** Writes a pending comment. Returns false while the text is too long or its write has failed. */
  flushComment: () => boolean;
};

type CommentFieldProps = { session: Session; ref: Ref<CommentFieldHandle> };

/** Saves without a button. Both sessions of a bronchodilator test share the test's comment. */
export function CommentField({ session, ref }: CommentFieldProps): ReactElement {
  const { t } = useTranslation('results');
  const { commitWrite, writeError } = useLocalWrite();
  const bdTest = useRecord('bdTest', session.bdPairId);
  const storedComment = (bdTest ?? session).comment;
  const [draft, setDraft] = useState<string | null>(null);
  // base is the comment that the draft derives from, for the merge with an edit from another device.
  const editRef = useRef({ base: storedComment, isSaved: true });
  const [scheduleWrite] = useState(() => debounce(commitWrite, SAVE_DELAY_MS, SAVE_OPTIONS));
  const text = draft ?? storedComment ?? '';
  const excessLength = text.length - COMMENT_MAX_LENGTH;
  const error = excessLength > 0 ? t('comment.tooLong', { count: excessLength }) : writeError;
  const guard = useDiscardGuard(error !== undefined);

  function saveComment(writer: RecordWriter, comment: string | null): void {
    const base = { comment: editRef.current.base };
    const updatedAt = new Date().toISOString();
    if (bdTest) writer.saveEdit('bdTest', bdTest.id, { base, edited: { comment } });
    else writer.saveEdit('session', session.id, { base, edited: { comment, updatedAt } });
  }

  function changeText(newText: string): void {
    editRef.current = {
      base: draft === null ? storedComment : editRef.current.base,
      isSaved: false,
    };
    setDraft(newText);
    if (newText.length > COMMENT_MAX_LENGTH) return;
    const comment = newText.trim() === '' ? null : newText;
    scheduleWrite(
      (writer) => saveComment(writer, comment),
      () => {
        editRef.current = { base: comment, isSaved: true };
        setDraft((latestDraft) => (latestDraft === newText ? null : latestDraft));
      },
    );
  }

  function flushComment(): boolean {
    // Scheduling the draft again retries a write that failed.
    if (draft !== null) changeText(draft);
    scheduleWrite.flush();
    return excessLength <= 0 && editRef.current.isSaved;
  }

  useImperativeHandle(ref, () => ({ flushComment }));
  useBackgroundListener(scheduleWrite.flush);
  useEffect(() => scheduleWrite.flush, [scheduleWrite]);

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
