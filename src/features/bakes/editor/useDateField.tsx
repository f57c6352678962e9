import dayjs from 'dayjs';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { toCalendarDay } from '@/lib/calendar';
import { useFormatter, useServices } from '@/state/appContext';
import { Chip, ChipGroup } from '@/ui/Chip';
import { PageControls } from '@/ui/Page';
import { Sheet } from '@/ui/Sheet';

import type { BakeFormControl } from './bakeFormValues';
import { PastDayCalendar } from './PastDayCalendar';

/** The title, the chips and a month of six weeks. */
const SHEET_HEIGHT = 570;

/** Returns the chip apart from its sheet, so that the layout can move the chip while it is open. */
export function useDateField(control: BakeFormControl): { chip: ReactNode; sheet: ReactNode } {
  const insets = useSafeAreaInsets();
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

  function selectDay(day: string): void {
    setIsOpen(false);
    field.onChange(day);
  }

  const chip = (
    <Chip
      icon={CalendarIcon}
      label={recentDays.find((day) => day.value === field.value)?.label ?? formatDay(field.value)}
      accessibilityLabel={t('bakes.editor.date.label', { day: formatFullDay(field.value) })}
      onPress={() => setIsOpen(true)}
    />
  );
  const sheet = isOpen && (
    <Sheet
      title={t('bakes.editor.date.title')}
      isList
      listHeight={SHEET_HEIGHT + insets.bottom}
      onClose={() => setIsOpen(false)}
    >
      <PageControls>
        <ChipGroup
          accessibilityLabel={t('bakes.editor.date.title')}
          choices={recentDays}
          value={field.value}
          onChange={selectDay}
        />
      </PageControls>
      <PastDayCalendar day={field.value} now={now.toDate()} onChange={selectDay} />
    </Sheet>
  );
  return { chip, sheet };
}
