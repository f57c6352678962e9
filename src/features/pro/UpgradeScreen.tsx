import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { FREE_RECORD_LIMITS } from '@/lib/tier';
import { useIsPro } from '@/state/entitlement';
import { AppText } from '@/ui/AppText';
import { StackHeader } from '@/ui/Headers';
import { goBack } from '@/ui/navigation';
import { Page, PageBody } from '@/ui/Page';

import { BenefitList } from './BenefitList';
import { ProCard } from './ProCard';
import { ProOwnedView } from './ProOwnedView';
import { PurchaseFooter } from './PurchaseFooter';
import { StorageFailureBanner } from './StorageFailureBanner';
import { parseNextPath, parseUpgradeReason } from './upgradeParams';
import { useLeaveOnUnlock } from './useLeaveOnUnlock';

export function UpgradeScreen(): ReactNode {
  const params = useLocalSearchParams();
  const reason = parseUpgradeReason(params.reason);
  const nextPath = parseNextPath(params.next);
  const isPro = useIsPro();

  function continueToNextScreen(): void {
    if (nextPath) router.dismissTo(nextPath);
    else goBack();
  }
  useLeaveOnUnlock(isPro, continueToNextScreen);

  return (
    <Page>
      <StackHeader isDismissal title={t('pro.upgrade.title')} />
      {isPro ? (
        <ProOwnedView onContinue={continueToNextScreen} />
      ) : (
        <>
          <PageBody>
            <StorageFailureBanner />
            <ProCard
              label={t('pro.name')}
              title={t(`pro.upgrade.reason.${reason ?? 'none'}.title`)}
              message={t(`pro.upgrade.reason.${reason ?? 'none'}.message`, FREE_RECORD_LIMITS)}
            />
            <BenefitList reason={reason} />
            <AppText variant="smallStrong" color="onSurfaceVariant" align="center">
              {t('pro.payment.terms')}
            </AppText>
          </PageBody>
          <PurchaseFooter />
        </>
      )}
    </Page>
  );
}
