import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { ChatConnectionBanner } from '@/src/modules/chat/components/ChatConnectionBanner';
import { LinkNotice } from '@/src/modules/chat/components/LinkNotice';
import { MessageComposer } from '@/src/modules/chat/components/MessageComposer';
import { MessageList } from '@/src/modules/chat/components/MessageList';
import { useMarkConversationRead } from '@/src/modules/chat/use-unread-messages';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { formatPatientId } from '@/src/modules/patients/patient-labels';
import type { Message } from '@/src/records/message';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatFullName } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { useRecord } from '@/src/shared/store/use-local-query';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function ChatThreadScreen({ route }: RootScreenProps<'ChatThread'>): ReactElement {
  const { patientId } = route.params;
  const patient = useRecord('patient', patientId);
  const listRef = useRef<FlatList<Message>>(null);
  useMarkConversationRead(patientId);

  if (patient === null) return <DeletedPatient />;

  return (
    <ScreenLayout
      title={formatFullName(patient)}
      subtitle={[formatCalendarDate(patient.dob), formatPatientId(patient)].join(SEPARATOR)}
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
