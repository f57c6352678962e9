import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/i18n';
import type { BillingFailure } from '@/services/billing';
import { useServices } from '@/state/appContext';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { PageFooter } from '@/ui/Page';

import { useEmailForm } from './EmailField';
import { announceUnlock, unlockPurchase } from './entitlementActions';
import { PaymentSheet } from './PaymentSheet';

/** The price, and the payment sheet that it opens. The address outlives a closed sheet. */
export function PurchaseFooter(): ReactNode {
  const services = useServices();
  const emailForm = useEmailForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const offerQuery = useQuery({ queryKey: ['offer'], queryFn: () => services.billing.getOffer() });
  const offer = offerQuery.data?.status === 'success' ? offerQuery.data.value : null;

  const purchase = useExclusiveMutation(async (email: string): Promise<BillingFailure | null> => {
    Keyboard.dismiss();
    const result = await services.billing.purchase();
    if (result.status !== 'success') return result.status;
    await unlockPurchase(services, result.value, email);
    announceUnlock(t('pro.unlocked'));
    return null;
  });

  return (
    <PageFooter>
      {offer && (
        <Button
          label={t('pro.upgrade.buy', { price: offer.priceText })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {!offer && !offerQuery.isFetching && (
        <Banner tone="error" message={t('pro.upgrade.unavailable')} />
      )}
      {!offer && (
        <Button
          variant="secondary"
          label={offerQuery.isFetching ? t('pro.upgrade.loadingPrice') : t('common.retry')}
          isBusy={offerQuery.isFetching}
          onPress={offerQuery.refetch}
        />
      )}
      <Button
        variant="quiet"
        label={t('pro.restorePurchase')}
        onPress={() => router.push('/restore')}
      />
      {offer && isSheetOpen && (
        <PaymentSheet
          offer={offer}
          emailControl={emailForm.control}
          isPaying={purchase.isPending}
          failure={purchase.error ? 'unavailable' : (purchase.data ?? null)}
          onConfirm={emailForm.handleSubmit(({ email }) => purchase.start(email))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </PageFooter>
  );
}
