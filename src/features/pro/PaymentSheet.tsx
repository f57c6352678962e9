import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { BillingFailure, Offer } from '@/services/billing';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';

import { EmailField, type EmailValues } from './EmailField';

interface PaymentSheetProps {
  offer: Offer;
  emailControl: Control<EmailValues>;
  isPaying: boolean;
  failure: BillingFailure | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function PaymentSheet({ offer, failure, isPaying, ...props }: PaymentSheetProps): ReactNode {
  const price = offer.priceText;
  return (
    <Sheet title={t('pro.payment.title')} onClose={props.onClose}>
      <Card tone="muted" style={layout.wrappingRow}>
        <View style={styles.offerText}>
          <AppText variant="rowTitle">{t('pro.name')}</AppText>
          <AppText variant="small" color="onSurfaceVariant">
            {t('pro.payment.terms')}
          </AppText>
        </View>
        <AppText variant="numberLarge" color="pro">
          {price}
        </AppText>
      </Card>
      <View style={layout.tightStack}>
        <EmailField control={props.emailControl} />
        <AppText variant="small" color="onSurfaceVariant">
          {t('pro.payment.emailHint')}
        </AppText>
      </View>
      {failure && (
        <Banner
          tone={failure === 'cancelled' ? 'info' : 'error'}
          message={t(`pro.payment.failure.${failure}`)}
        />
      )}
      <Button
        label={isPaying ? t('pro.payment.waiting') : t('pro.payment.confirm', { price })}
        isBusy={isPaying}
        onPress={props.onConfirm}
      />
      <AppText variant="small" color="onSurfaceVariant" align="center">
        {t('pro.payment.storeNote')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offerText: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
