import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { ChatConnectionBanner } from '@/src/modules/chat/components/ChatConnectionBanner';
import { LinkNotice } from '@/src/modules/chat/components/LinkNotice';
import { MessageComposer } from '@/src/modules/chat/components/MessageComposer';
import { MessageList } from '@/src/modules/chat/components/MessageList';
import { useMarkConversationRead } from '@/src/modules/chat/use-unread-messages';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import type { Message } from '@/src/records/message';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatFullName } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function ChatThreadScreen({ route }: RootScreenProps<'ChatThread'>): ReactElement {
  const { patientId } = route.params;
  const { t } = useTranslation('ui');
  const patient = useRecord('patient', patientId);
  const listRef = useRef<FlatList<Message>>(null);
  useMarkConversationRead(patientId);

  if (patient === null) return <DeletedPatient />;

  const idText = t('patientId', { patientIdNo: patient.patientIdNo });

  return (
    <ScreenLayout
      title={formatFullName(patient)}
      subtitle={`${formatCalendarDate(patient.dob)} · ${idText}`}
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
      {!patient.companionLinked && <LinkNotice patient={patient} />}
      <MessageList ref={listRef} patientId={patientId} />
    </ScreenLayout>
  );
}
