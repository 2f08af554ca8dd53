import type { ChatMessage } from '@roadtally/domain/records/chat';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-theme';

import { Disclaimer } from './Disclaimer';
import { MessageBubble } from './MessageBubble';

/** The list is inverted, so the newest message stays in view when the keyboard shrinks it. */
export function MessageList({ messages }: { messages: ChatMessage[] }): ReactNode {
  const { gutter } = useLayout();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [newestHeight, setNewestHeight] = useState(0);

  // A reply taller than the list is shown from its first line, which holds the result.
  const offset = listHeight === 0 ? 0 : Math.max(0, newestHeight + SPACING.sm - listHeight);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [offset, messages.length]);

  function measureNewestMessage({ nativeEvent }: LayoutChangeEvent): void {
    setNewestHeight(nativeEvent.layout.height);
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={messages.toReversed()}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => (
        <View onLayout={index === 0 ? measureNewestMessage : undefined}>
          <MessageBubble message={item} />
        </View>
      )}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      ListFooterComponent={Disclaimer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: SPACING.sm }}
    />
  );
}
