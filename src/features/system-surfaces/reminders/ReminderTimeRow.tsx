import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useUpdateSettings } from '@/components/use-user-write';
import { useTheme } from '@/theme/theme-context';

import { parseReminderTime } from './reminder-schedule';

const SUGGESTED_TIMES = ['07:00', '08:00', '12:30', '18:00', '21:00'];
/**
 * A day without a daylight-saving change, on which every time exists. It is recent because Hermes applies
 * the zone's current offset to past dates, while the native picker and `Intl` apply the historical one.
 */
const PICKER_DATE = '2027-01-15';

/** Shows and edits `notifyAt`: with the system's wheels on iOS, and its clock dialog on Android. */
export function ReminderTimeRow({ notifyAt }: { notifyAt: string }) {
  const { t, i18n } = useLingui();
  const { scheme } = useTheme();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const label = t`Reminder time`;
  const formatTime = (time: string) =>
    i18n.date(parseReminderTime(PICKER_DATE, time), { hour: 'numeric', minute: '2-digit' });
  const pickerProps = {
    mode: 'time' as const,
    value: parseReminderTime(PICKER_DATE, notifyAt),
    onValueChange: (_: unknown, date: Date) => updateSettings({ notifyAt: lightFormat(date, 'HH:mm') }),
  };

  return (
    <>
      <ListRow
        hasChevron
        icon="schedule"
        label={label}
        description={formatTime(notifyAt)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={label}
        title={formatTime(notifyAt)}
        isContentDraggable={false}
      >
        <View style={styles.content}>
          <ChipGroup>
            {SUGGESTED_TIMES.map((time) => (
              <Chip
                key={time}
                label={formatTime(time)}
                isSelected={time === notifyAt}
                onPress={() => updateSettings({ notifyAt: time })}
              />
            ))}
          </ChipGroup>
          {Platform.OS === 'ios' ? (
            <DateTimePicker
              {...pickerProps}
              display="spinner"
              locale={i18n.locale}
              themeVariant={scheme}
              style={styles.wheels}
            />
          ) : (
            <Button
              variant="tonal"
              icon="schedule"
              label={t`Choose another time`}
              onPress={() => DateTimePickerAndroid.open(pickerProps)}
            />
          )}
          <Button label={t`Done`} onPress={() => setIsOpen(false)} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 }, wheels: { alignSelf: 'center' } });
