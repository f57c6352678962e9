import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { Banner } from '@/ui/Banner';

import type { BakeFormControl } from './bakeFormValues';

/** Says why the prefilled values differ from the recipe's, when they do. */
export function OriginBanner({ control }: { control: BakeFormControl }): ReactNode {
  const { formatDay, formatNumber } = useFormatter();
  const { sourceBakeDay, factor } = useWatch({ control, name: 'origin' });
  const sentences = [
    sourceBakeDay !== null && t('bakes.editor.fromSourceBake', { day: formatDay(sourceBakeDay) }),
    factor !== 1 && t('bakes.editor.scaled', { factor: formatNumber(factor, 2) }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Banner icon={sourceBakeDay ? Repeat : undefined} message={sentences.join(' ')} />;
}
