import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { FREE_RECORD_LIMITS, type UpgradeReason } from '@/lib/tier';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { RowText } from '@/ui/RowText';

import { ProIconTile } from './ProIconTile';

const BENEFITS = [
  { name: 'records', icon: InfinityIcon },
  { name: 'advisor', icon: MessageCircle },
  { name: 'backup', icon: CloudUpload },
  { name: 'statistics', icon: ChartLine },
  { name: 'troubleshooting', icon: LifeBuoy },
  { name: 'altitude', icon: Mountain },
] as const;

/** Lists what Pro adds, starting with the benefit that `reason` asks for. */
export function BenefitList({ reason }: { reason: UpgradeReason | null }): ReactNode {
  const benefits = [
    ...BENEFITS.filter(({ name }) => name === reason),
    ...BENEFITS.filter(({ name }) => name !== reason),
  ];
  return (
    <RowCard>
      {benefits.map(({ name, icon }) => {
        const title = t(`pro.upgrade.benefit.${name}.title`);
        const description = t(`pro.upgrade.benefit.${name}.description`, FREE_RECORD_LIMITS);
        return (
          <Row key={name} accessibilityLabel={`${title}. ${description}`}>
            <ProIconTile icon={icon} />
            <RowText title={title} description={description} />
          </Row>
        );
      })}
    </RowCard>
  );
}
