import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatConnectionBanner } from '@/src/modules/chat/components/ChatConnectionBanner';
import { ConversationCard } from '@/src/modules/chat/components/ConversationCard';
import {
  CONVERSATION_PAGE_SIZE,
  listConversations,
} from '@/src/modules/chat/conversations-repository';
import { PatientPicker } from '@/src/modules/patients/components/PatientPicker';
import type { Patient } from '@/src/records/patient';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { usePagedQuery } from '@/src/shared/store/use-paged-query';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ListSeparator } from '@/src/shared/ui/ListSeparator';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useNow } from '@/src/shared/ui/use-now';

export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { items: conversations, loadNextPage } = usePagedQuery(
    { pageSize: CONVERSATION_PAGE_SIZE },
    listConversations,
  );
  const isEmpty = conversations.length === 0;

  function openPicker(): void {
    setIsPickerVisible(true);
  }

  function openThread(patient: Patient): void {
    setIsPickerVisible(false);
    navigation.navigate('ChatThread', { patientId: patient.id });
  }

  return (
    <ScreenLayout
      header="large"
      title={t('title')}
      isScrollable={isEmpty}
      action={
        !isEmpty && (
          <Button
            icon="add"
            label={t('new')}
            aria-label={t('newConversation')}
            onPress={openPicker}
          />
        )
      }
    >
      <ChatConnectionBanner />
      {isEmpty ? (
        <EmptyState
          icon="chat-bubble-outline"
          title={t('emptyList.title')}
          message={t('emptyList.message')}
        >
          <Button label={t('emptyList.action')} onPress={openPicker} />
        </EmptyState>
      ) : (
        <FlashList
          data={conversations}
          keyExtractor={({ patient }) => patient.id}
          renderItem={({ item }) => (
            <ConversationCard
              conversation={item}
              now={now}
              onPress={() => openThread(item.patient)}
            />
          )}
          ItemSeparatorComponent={ListSeparator}
          ListFooterComponent={ListSeparator}
          // A conversation that moves to the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
        />
      )}
      <PatientPicker
        isVisible={isPickerVisible}
        onSelect={openThread}
        onCancel={() => setIsPickerVisible(false)}
      />
    </ScreenLayout>
  );
}
