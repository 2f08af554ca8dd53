import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DateTimePickerProps } from '@/device/date-time-picker';
import { RADII } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

export function BrowserDateTimePicker({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const [text, setText] = useState(lightFormat(value, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm"));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!/^\d{4}-/.test(text)} onPress={() => onConfirm(parseISO(text))} />}
    >
      <input
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 14,
          font: `17px ${TEXT_VARIANTS.strong.fontFamily}`,
          color: colors.text,
          background: colors.card,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: RADII.input,
          colorScheme,
        }}
      />
    </Sheet>
  );
}
