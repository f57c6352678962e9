import dayjs from 'dayjs';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { t } from '@/i18n';
import { fromCalendarDay, toCalendarDay } from '@/lib/calendar';
import { useFormatter, useServices } from '@/state/appContext';
import { borderWidths } from '@/theme';
import { Chip, ChipGroup } from '@/ui/Chip';
import { PageControls } from '@/ui/Page';
import { Sheet } from '@/ui/Sheet';
import { useColors } from '@/ui/useColors';

import type { BakeFormControl } from './bakeFormValues';

const CALENDAR_LOCALE = 'en-GB';
const SELECTABLE_YEAR_COUNT = 30;

registerTranslation(CALENDAR_LOCALE, enGB);

export function DateField({ control }: { control: BakeFormControl }): ReactNode {
  const colors = useColors();
  const { formatDay, formatFullDay } = useFormatter();
  const { field } = useController({ control, name: 'bakedAt' });
  const [isOpen, setIsOpen] = useState(false);
  const now = dayjs(useServices().clock.getNow());
  const recentDays = [
    { value: toCalendarDay(now.valueOf()), label: t('bakes.editor.date.today') },
    {
      value: toCalendarDay(now.subtract(1, 'day').valueOf()),
      label: t('bakes.editor.date.yesterday'),
    },
  ];
  const selectedDate = fromCalendarDay(field.value);

  function selectDay(day: string): void {
    setIsOpen(false);
    field.onChange(day);
  }

  return (
    <>
      <Chip
        icon={CalendarIcon}
        label={recentDays.find((day) => day.value === field.value)?.label ?? formatDay(field.value)}
        accessibilityLabel={t('bakes.editor.date.label', { day: formatFullDay(field.value) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('bakes.editor.date.title')} isList onClose={() => setIsOpen(false)}>
          <PageControls>
            <ChipGroup
              accessibilityLabel={t('bakes.editor.date.title')}
              choices={recentDays}
              value={field.value}
              onChange={selectDay}
            />
          </PageControls>
          <View
            style={[
              styles.calendar,
              { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <Calendar
              mode="single"
              locale={CALENDAR_LOCALE}
              startWeekOnMonday
              date={selectedDate}
              validRange={{ endDate: now.toDate() }}
              startYear={Math.min(now.year() - SELECTABLE_YEAR_COUNT, selectedDate.getFullYear())}
              endYear={Math.max(now.year(), selectedDate.getFullYear())}
              onChange={({ date }) => date && selectDay(toCalendarDay(date))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { flex: 1, borderTopWidth: borderWidths.thin },
});
