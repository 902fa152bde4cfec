import React, { useEffect, useEffectEvent, useState } from 'react';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePalette } from '../../styles/theme';
import { Button } from '../Button';
import type { DayPickerProps } from '../nativeViews';
import { Sheet } from '../Sheet';

// The pickers work in the phone's zone. A day goes in and comes out as a local
// date, so the square that is tapped is the day that opens.
const toDay = (picked: Date): string => format(picked, 'yyyy-MM-dd');

const AndroidDialog: React.FC<DayPickerProps> = ({
  day,
  lastDay,
  onPick,
  onClose,
}) => {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(day),
      maximumDate: parseISO(lastDay),
      onValueChange: (_, picked) => onPick(toDay(picked)),
      onDismiss: onClose,
    }),
  );
  useEffect(() => open(), []);
  return null;
};

const IosSheet: React.FC<DayPickerProps> = ({
  title,
  day,
  lastDay,
  onPick,
  onClose,
}) => {
  const { t } = useTranslation();
  const colors = usePalette();
  // Turning the month wheel changes the value too, so a change isn't a choice.
  const [shown, setShown] = useState(day);

  return (
    <Sheet visible title={title} onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={colors.link}
        value={parseISO(shown)}
        maximumDate={parseISO(lastDay)}
        onValueChange={(_, picked) => setShown(toDay(picked))}
      />
      <Button label={t('common.done')} onPress={() => onPick(shown)} />
    </Sheet>
  );
};

export const PhoneDayPicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog;
