import type { ChatMessage } from '@roadtally/domain/records/chat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

/** The first line of a reply is its result, and the rest are the figures behind it. */
export function MessageBubble({ message }: { message: ChatMessage }): ReactNode {
  const styles = useStyles();
  if (message.role === 'user')
    return (
      <View testID="user-message" style={[styles.bubble, styles.user]}>
        <Text color="onFill" selectable>
          {message.text}
        </Text>
      </View>
    );

  const [result, ...details] = message.text.split('\n');
  return (
    <View testID="assistant-message" style={[styles.bubble, styles.assistant]}>
      <Text variant="strong" selectable>
        {result}
      </Text>
      {details.map((line, index) => (
        <Text key={index} color="secondary" selectable>
          {line}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.accentFill,
  },
  assistant: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
