import type { ReactElement } from 'react';

import { mutePreference } from '@/src/shared/feedback/use-spoken-prompt';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { usePreference } from '@/src/shared/store/use-preference';
import { Icon } from '@/src/shared/ui/Icon';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Row } from '@/src/shared/ui/Row';

const t = getTranslator('ui');

/** A header action that switches spoken prompts off and on for every test. */
export function MuteButton(): ReactElement {
  const isMuted = usePreference(mutePreference);
  const { commitWrite, writeError } = useLocalWrite();

  function toggleMute(): void {
    commitWrite((writer) => writer.savePreference(mutePreference, !isMuted));
  }

  return (
    <Row gap="none">
      {writeError ? <Icon name="error-outline" color="danger" label={writeError} /> : null}
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-up'}
        label={t(isMuted ? 'unmute' : 'mute')}
        onPress={toggleMute}
      />
    </Row>
  );
}
