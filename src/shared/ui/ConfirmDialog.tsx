import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors, sizes, spacing } from '@/src/shared/theme/tokens';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { KeyboardScrollView } from '@/src/shared/ui/KeyboardScrollView';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('ui');

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A third button, between the confirm and cancel buttons. */
  alternative?: { label: string; onPress: () => void };
  isDestructive?: boolean;
  /** While busy, the dialog can be neither confirmed again nor cancelled. */
  isBusy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  alternative,
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  if (!isVisible) return null;

  function requestClose(): void {
    if (!isBusy) onCancel();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <KeyboardScrollView contentStyle={styles.content}>
          <Card variant="leading" gap="medium" style={styles.dialog}>
            <Stack>
              <Typography role="heading" variant="section">
                {title}
              </Typography>
              {message ? <Typography color="textSecondary">{message}</Typography> : null}
            </Stack>
            {children}
            {error ? <Banner tone="danger" message={error} /> : null}
            <Stack>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              {alternative && <Button variant="secondary" isDisabled={isBusy} {...alternative} />}
              <Button
                label={cancelLabel ?? t('cancel')}
                variant={alternative ? 'text' : 'secondary'}
                isDisabled={isBusy}
                onPress={onCancel}
              />
            </Stack>
          </Card>
        </KeyboardScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.huge + spacing.medium,
  },
  dialog: { width: '100%', maxWidth: sizes.dialogMaxWidth },
});
