import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { insertClinicianMessage } from '@/src/modules/chat/messages-repository';
import { MESSAGE_MAX_LENGTH } from '@/src/records/message';
import { buildTextSchema } from '@/src/shared/format/field-schemas';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { sizes } from '@/src/shared/theme/tokens';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { FieldError } from '@/src/shared/ui/FieldError';
import { FramedInput } from '@/src/shared/ui/FramedInput';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

type MessageComposerProps = { patientId: string; onSent: () => void };

export function MessageComposer({ patientId, onSent }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const store = useStore();
  const { commitWrite, writeError } = useLocalWrite();
  const [draft, setDraft] = useState('');
  const [validationError, setValidationError] = useState<string>();
  const guard = useDiscardGuard(draft.trim() !== '');
  const error = validationError ?? writeError;

  function changeDraft(text: string): void {
    setDraft(text);
    setValidationError(undefined);
  }

  function startNextDraft(): void {
    setDraft('');
    onSent();
  }

  function sendMessage(): void {
    const textSchema = buildTextSchema({
      maxLength: MESSAGE_MAX_LENGTH,
      requiredMessage: t('composer.required'),
    });
    const result = textSchema.safeParse(draft);
    setValidationError(result.error?.issues[0].message);
    if (!result.success) return;
    const fields = { id: store.createId(), patientId, text: result.data };
    commitWrite((writer) => insertClinicianMessage(writer, fields), startNextDraft);
  }

  return (
    <>
      {error ? <FieldError message={error} /> : null}
      <Row align="flex-end">
        <Stack flex={1}>
          <FramedInput
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft}
            isInvalid={Boolean(error)}
            onChangeText={changeDraft}
            style={styles.input}
          />
        </Stack>
        <IconButton variant="filled" icon="send" label={t('composer.send')} onPress={sendMessage} />
      </Row>
      <DiscardGuard guard={guard} title={t('discard.title')} message={t('discard.message')} />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: sizes.touchTarget } });
