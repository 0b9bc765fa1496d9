import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { ChatConnectionBanner } from '@/src/modules/chat/components/ChatConnectionBanner';
import { LinkCodeDialog } from '@/src/modules/chat/components/LinkCodeDialog';
import { MessageComposer } from '@/src/modules/chat/components/MessageComposer';
import { MessageList } from '@/src/modules/chat/components/MessageList';
import { UnlinkButton } from '@/src/modules/chat/components/UnlinkButton';
import { useMarkConversationRead } from '@/src/modules/chat/use-unread-messages';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { formatPatientId } from '@/src/modules/patients/patient-labels';
import type { Message } from '@/src/records/message';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatFullName } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function ChatThreadScreen({ route }: RootScreenProps<'ChatThread'>): ReactElement {
  const { patientId } = route.params;
  const { t } = useTranslation('chat');
  const [isLinkCodeVisible, setIsLinkCodeVisible] = useState(false);
  const patient = useRecord('patient', patientId);
  const listRef = useRef<FlatList<Message>>(null);
  useMarkConversationRead(patientId);

  if (patient === null) return <DeletedPatient />;

  return (
    <ScreenLayout
      title={formatFullName(patient)}
      subtitle={[formatCalendarDate(patient.dob), formatPatientId(patient)].join(SEPARATOR)}
      action={<UnlinkButton patient={patient} onUnlinked={() => setIsLinkCodeVisible(true)} />}
      gutter="narrow"
      isScrollable={false}
      footer={
        <MessageComposer
          key={patientId}
          patientId={patientId}
          onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      }
    >
      <ChatConnectionBanner />
      {!patient.companionLinked && (
        <Banner
          tone="warning"
          icon="link-off"
          message={t('link.notLinked')}
          action={{ label: t('link.action'), onPress: () => setIsLinkCodeVisible(true) }}
        />
      )}
      <MessageList ref={listRef} patientId={patientId} />
      {isLinkCodeVisible && (
        <LinkCodeDialog patient={patient} onClose={() => setIsLinkCodeVisible(false)} />
      )}
    </ScreenLayout>
  );
}
