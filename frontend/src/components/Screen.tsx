import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { createStyles, useLayout } from '@/theme/use-theme';

import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** 'stack' has a back button, 'tab' sits above the tab bar, and 'root' has neither. */
  variant?: 'stack' | 'tab' | 'root';
  onBack?: () => void;
  headerActions?: ReactNode;
  /** The main actions. They stay visible above the keyboard. */
  footer?: ReactNode;
  /** Shown above the footer, where it is visible at any scroll position. */
  error?: string | null;
  /** False when the content is a VirtualList. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  variant = 'stack',
  onBack,
  headerActions,
  footer,
  error,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const { gutter, isTablet, isCompact } = useLayout();
  const bottomInset = variant === 'tab' && !isTablet ? 0 : insets.bottom;
  const column = [styles.column, { paddingHorizontal: gutter }];

  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: bottomInset, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Row gap="xs" style={[column, styles.header]}>
            {variant === 'stack' && (
              <View style={styles.backButton}>
                <IconButton
                  icon="chevron-back"
                  label={t('common.back')}
                  onPress={onBack ?? (() => navigation?.goBack())}
                />
              </View>
            )}
            <Text
              variant={variant === 'stack' || isCompact ? 'figure' : 'title'}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              fill
            >
              {title}
            </Text>
            {headerActions}
          </Row>
        )}
        {isScrollable ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {(!!footer || !!error) && (
          <View style={styles.footerBar}>
            <View style={[column, styles.footer]}>
              {!!error && <Banner tone="danger" message={error} />}
              {footer}
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 56, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  backButton: { marginLeft: -SPACING.md },
  content: { flexGrow: 1, gap: 14, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: SPACING.sm, paddingVertical: 10 },
}));
