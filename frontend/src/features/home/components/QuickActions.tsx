import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenShifts } from '@/hooks/use-open-shifts';
import { RADII } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

interface QuickActionProps {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  onPress: () => void;
}

function QuickAction({ label, icon, isPrimary, onPress }: QuickActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.action, isPrimary && styles.primary]}>
      <Icon name={icon} size={22} color={isPrimary ? 'onFill' : 'accent'} />
      <Text
        variant="label"
        color={isPrimary ? 'onFill' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openShift = useOpenShifts()?.[0];
  return (
    <Row align="stretch" style={{ gap: 6 }}>
      <QuickAction
        label={t('home.addIncome')}
        icon="add-circle-outline"
        onPress={() => navigation.navigate('TransactionEditor', { type: 'income' })}
      />
      <QuickAction
        label={t('home.addExpense')}
        icon="remove-circle-outline"
        onPress={() => navigation.navigate('TransactionEditor', { type: 'expense' })}
      />
      <QuickAction label={t('home.scan')} icon="scan-outline" onPress={() => navigation.navigate('Scan')} />
      {openShift ? (
        <QuickAction
          isPrimary
          label={t('shifts.end')}
          icon="stop"
          onPress={() => navigation.navigate('EndShift', { shiftId: openShift.id })}
        />
      ) : (
        <QuickAction
          isPrimary
          label={t('shifts.start')}
          icon="play"
          onPress={() => navigation.navigate('StartShift')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  primary: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { fontSize: 12, letterSpacing: -0.3 },
}));
