import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import { toCalendarDay } from '@/lib/calendar';
import type { Entitlement } from '@/lib/tier';
import { useFormatter } from '@/state/appContext';
import { useEntitlementStore } from '@/state/entitlement';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { ActionRow } from '@/ui/Row';

import { ProCard } from './ProCard';
import { StorageFailureBanner } from './StorageFailureBanner';
import { useCanRestore } from './useCanRestore';

/** Profile's top block: the tier, and the ways to get Pro. */
export function ProSection(): ReactNode {
  const { entitlement, pendingPurchase } = useEntitlementStore();
  const canRestore = useCanRestore();
  return (
    <View style={layout.stack}>
      <StorageFailureBanner />
      {entitlement?.isPro ? (
        <ActiveCard entitlement={entitlement} />
      ) : (
        <OfferCard hasLapsed={entitlement !== null} />
      )}
      {pendingPurchase && <Banner message={t('pro.status.pending')} />}
      {canRestore && (
        <RowCard>
          <ActionRow
            icon={RotateCcw}
            title={t('pro.restorePurchase')}
            description={entitlement?.isPro ? t('pro.status.disconnected') : undefined}
            onPress={() => router.push('/restore')}
          />
        </RowCard>
      )}
    </View>
  );
}

function ActiveCard({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { formatDay } = useFormatter();
  const { activatedAt, email } = entitlement;
  return (
    <ProCard
      label={t('pro.status.activeSince', { day: formatDay(toCalendarDay(new Date(activatedAt))) })}
      title={t('pro.owned.title')}
      message={email ? t('pro.status.restoreAddress', { email }) : t('pro.status.restoreStore')}
    />
  );
}

function OfferCard({ hasLapsed }: { hasLapsed: boolean }): ReactNode {
  return (
    <ProCard
      label={hasLapsed ? t('pro.status.lapsedLabel') : t('pro.status.freeLabel')}
      title={t('pro.upgrade.reason.none.title')}
      message={hasLapsed ? t('pro.status.lapsedMessage') : t('pro.status.freeMessage')}
    >
      <Button
        variant="highlight"
        label={t('pro.upgrade.title')}
        onPress={() => router.push('/upgrade')}
      />
    </ProCard>
  );
}
