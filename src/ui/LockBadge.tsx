import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Badge } from './Badge';

export function LockBadge(): ReactNode {
  return <Badge tone="pro" icon={Lock} label={t('common.pro')} />;
}
