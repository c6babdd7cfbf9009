import { set as setDateParts } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import { spacing } from '../../theme';
import { formatDateTimeWithZone, formatTime } from '../../utils/dates';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { FieldMessageProps } from './FieldMessage';
import { SelectField } from './SelectField';

registerTranslation('en', en);

type Props = FieldMessageProps & {
  label: string;
  /** An ISO 8601 instant, edited in the device's time zone. */
  value: string | null;
  onChange: (value: string) => void;
  disabled?: boolean;
};

function getNextFullHour(): Date {
  const now = new Date();
  return setDateParts(now, { hours: now.getHours() + 1, minutes: 0, seconds: 0, milliseconds: 0 });
}

export function DateTimeField({ value, onChange, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date | null>(null);
  const [isPickingTime, setIsPickingTime] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar"
        value={value && formatDateTimeWithZone(value)}
        placeholder={t('common.dateTime.placeholder')}
        onPress={() => setDraft(value ? new Date(value) : getNextFullHour())}
      />
      {draft && (
        <>
          <BottomSheet
            visible
            title={fieldProps.label}
            onClose={() => setDraft(null)}
            footer={
              <>
                <Button
                  grow
                  variant="secondary"
                  icon="clock"
                  label={formatTime(draft)}
                  aria-label={t('common.dateTime.changeTime', { time: formatTime(draft) })}
                  onPress={() => setIsPickingTime(true)}
                />
                <Button
                  grow
                  label={t('common.done')}
                  onPress={() => {
                    onChange(draft.toISOString());
                    setDraft(null);
                  }}
                />
              </>
            }
          >
            <View style={styles.calendar}>
              <Calendar
                locale="en"
                mode="single"
                date={draft}
                onChange={({ date }) =>
                  date &&
                  setDraft(
                    setDateParts(draft, {
                      year: date.getFullYear(),
                      month: date.getMonth(),
                      date: date.getDate(),
                    }),
                  )
                }
              />
            </View>
          </BottomSheet>
          <TimePickerModal
            visible={isPickingTime}
            label={t('common.dateTime.chooseTime')}
            cancelLabel={t('common.cancel')}
            confirmLabel={t('common.confirm')}
            hours={draft.getHours()}
            minutes={draft.getMinutes()}
            onDismiss={() => setIsPickingTime(false)}
            onConfirm={({ hours, minutes }) => {
              setDraft(setDateParts(draft, { hours, minutes, seconds: 0, milliseconds: 0 }));
              setIsPickingTime(false);
            }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The calendar fills its parent, and six weeks need this height.
  calendar: { height: 440, marginHorizontal: -spacing.md, marginVertical: -spacing.md },
});
