import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { fromCalendarDay, toCalendarDay } from '@/lib/calendar';
import { borderWidths, spacing, textStyles } from '@/theme';

const CALENDAR_LOCALE = 'en-GB';
const SELECTABLE_YEAR_COUNT = 30;

registerTranslation(CALENDAR_LOCALE, enGB);

interface PastDayCalendarProps {
  /** The selected day, as YYYY-MM-DD. */
  day: string;
  /** Later days cannot be chosen. */
  now: Date;
  onChange: (day: string) => void;
}

/** Fills the height that its parent gives it. */
export function PastDayCalendar({ day, now, onChange }: PastDayCalendarProps): ReactNode {
  const theme = useTheme();
  const { colors, fonts } = theme;
  const selectedDate = fromCalendarDay(day);
  // The calendar sets days in bodySmall, and the month in titleSmall and a faded onSurfaceVariant.
  const calendarTheme = {
    ...theme,
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.bodySmall, ...textStyles.bodyStrong },
      titleSmall: { ...fonts.titleSmall, ...textStyles.rowTitle },
    },
  };

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <ThemeProvider theme={calendarTheme}>
        <Calendar
          mode="single"
          locale={CALENDAR_LOCALE}
          startWeekOnMonday
          date={selectedDate}
          validRange={{ endDate: now }}
          startYear={Math.min(
            now.getFullYear() - SELECTABLE_YEAR_COUNT,
            selectedDate.getFullYear(),
          )}
          endYear={Math.max(now.getFullYear(), selectedDate.getFullYear())}
          onChange={({ date }) => date && onChange(toCalendarDay(date))}
        />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingHorizontal: spacing.xs, borderTopWidth: borderWidths.thin },
});
