import { localDateOf, type IsoDate } from '@entitybook/core/common';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '@/infrastructure/theme';
import { Button, IconButton } from '../controls/Button';
import { present } from '../overlay/present';
import { Sheet } from '../overlay/Sheet';
import { t } from '../strings';

export interface CalendarButtonProps {
  title: string;
  date: IsoDate;
  onPick: (date: IsoDate) => void;
}

function CalendarSheet({
  title,
  date,
  close,
}: Omit<CalendarButtonProps, 'onPick'> & { close: (date?: IsoDate) => void }) {
  const palette = usePalette();
  const [picked, setPicked] = useState(parseISO(date));
  return (
    <Sheet title={title} onClose={() => close()}>
      <DateTimePicker
        value={picked}
        mode="date"
        display="inline"
        themeVariant={palette.scheme}
        accentColor={palette.primary}
        style={{ alignSelf: 'center' }}
        onChange={(_, moment) => moment && setPicked(moment)}
      />
      <Button label={t('done')} onPress={() => close(localDateOf(picked))} />
    </Sheet>
  );
}

export function CalendarButton({ title, date, onPick }: CalendarButtonProps) {
  const pickOnAndroid = () =>
    DateTimePickerAndroid.open({
      value: parseISO(date),
      mode: 'date',
      onChange: ({ type }, moment) => type === 'set' && moment && onPick(localDateOf(moment)),
    });
  const pickOnIos = async () => {
    const picked = await present<IsoDate>((close) => (
      <CalendarSheet title={title} date={date} close={close} />
    ));
    if (picked) onPick(picked);
  };
  return (
    <IconButton
      icon="calendar-outline"
      tone="neutral"
      label={t('openCalendar')}
      onPress={Platform.OS === 'android' ? pickOnAndroid : pickOnIos}
    />
  );
}
