import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleConventions } from '@/lib/format';

export function readDeviceLocale(): LocaleConventions {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock ?? false,
    tempUnit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  };
}
