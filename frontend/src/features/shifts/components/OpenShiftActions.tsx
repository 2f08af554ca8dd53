import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';

export function OpenShiftActions({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        icon="add-circle-outline"
        label={t('home.addIncome')}
        onPress={() => navigation.navigate('TransactionEditor', { type: 'income', shiftId })}
      />
      <Button fill icon="stop" label={t('shifts.end')} onPress={() => navigation.navigate('EndShift', { shiftId })} />
    </Row>
  );
}
