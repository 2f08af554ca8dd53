import type { ChatMessage } from '@roadtally/domain/records/chat';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-theme';

import { Disclaimer } from './Disclaimer';
import { MessageBubble } from './MessageBubble';

/** The list is inverted, so the newest message stays in view when the keyboard shrinks it. */
export function MessageList({ messages }: { messages: ChatMessage[] }): ReactNode {
  const { gutter } = useLayout();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [messages.length]);

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={messages.toReversed()}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageBubble message={item} />}
      ListFooterComponent={Disclaimer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: SPACING.sm }}
    />
  );
}
