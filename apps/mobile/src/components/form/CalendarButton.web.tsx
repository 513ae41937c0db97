import { useRef } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/infrastructure/theme';
import { IconButton } from '../controls/Button';
import { t } from '../strings';
import type { CalendarButtonProps } from './CalendarButton';

export function CalendarButton({ date, onPick }: CalendarButtonProps) {
  const picker = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={picker}
        type="date"
        value={date}
        onChange={(event) => onPick(event.target.value)}
        style={{
          position: 'absolute',
          right: 0,
          bottom: 0,
          width: 1,
          visibility: 'hidden',
          colorScheme: usePalette().scheme,
        }}
      />
      <IconButton
        icon="calendar-outline"
        tone="neutral"
        label={t('openCalendar')}
        onPress={() => picker.current?.showPicker()}
      />
    </View>
  );
}
