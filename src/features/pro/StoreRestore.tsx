import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import type { BillingFailure } from '@/services/billing';
import { useServices } from '@/state/appContext';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

import { announceUnlock, unlockPurchase } from './entitlementActions';

type StoreRestoreFailure = BillingFailure | 'notFound';

export function StoreRestore({ isOnline }: { isOnline: boolean }): ReactNode {
  const services = useServices();
  const restore = useExclusiveMutation(async (): Promise<StoreRestoreFailure | null> => {
    const result = await services.billing.restore();
    if (result.status !== 'success') return result.status;
    if (result.value === null) return 'notFound';
    await unlockPurchase(services, result.value, '');
    announceUnlock(t('pro.restored'));
    return null;
  });
  const failure = restore.error ? 'unavailable' : restore.data;

  return (
    <>
      <AppText variant="small" color="onSurfaceVariant" align="center" style={styles.message}>
        {t('pro.restore.store.message')}
      </AppText>
      {failure && (
        <Banner
          tone={failure === 'refused' || failure === 'unavailable' ? 'error' : 'info'}
          message={t(`pro.restore.store.${failure}`)}
        />
      )}
      <Button
        variant="secondary"
        icon={Store}
        label={t('pro.restore.store.action')}
        isBusy={restore.isPending}
        isDisabled={!isOnline}
        onPress={restore.start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.sm },
});
