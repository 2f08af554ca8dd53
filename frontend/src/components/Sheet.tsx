import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet, open while mounted. iOS presents one modal at a time, so never open a sibling sheet from it. */
export function Sheet({ title, message, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + SPACING.xxl }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Text variant="figure" role="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {!!message && <Text color="secondary">{message}</Text>}
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.inputBorder,
  },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
}));
