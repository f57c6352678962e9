import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { getApiErrorCode } from '@/api/errors';
import { t } from '@/i18n';
import { useServices } from '@/state/appContext';
import { saveEntitlement } from '@/state/entitlement';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { sizes, spacing, textStyles } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

import { announceUnlock } from './entitlementActions';
import { describeRequestError } from './requestErrors';
import { RestoreStepCard } from './RestoreStepCard';

const codeFormSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    // The server also reads the digits of other scripts, which some keyboards type.
    .pipe(z.string().regex(/^\p{Nd}{6}$/u, t('pro.restore.code.invalid'))),
});

interface RestoreCodeStepProps {
  email: string;
  isOnline: boolean;
  onChangeAddress: () => void;
}

export function RestoreCodeStep(props: RestoreCodeStepProps): ReactNode {
  const { email, isOnline, onChangeAddress } = props;
  const { accountClient, secureStore } = useServices();
  const form = useForm<z.infer<typeof codeFormSchema>>({
    resolver: standardSchemaResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  const confirmation = useExclusiveMutation(async (code: string) => {
    const entitlement = await accountClient.confirmRestoreCode(email, code);
    await saveEntitlement(secureStore, entitlement);
    announceUnlock(t('pro.restored'));
    return entitlement;
  });
  const resend = useExclusiveMutation(async () => {
    confirmation.reset();
    await accountClient.requestRestoreCode(email);
    form.reset();
    return t('pro.restore.code.resent');
  });
  const confirmCode = form.handleSubmit(({ code }) => {
    resend.reset();
    confirmation.start(code);
  });

  const error = confirmation.error ?? resend.error;
  const errorMessage = error ? describeRequestError(error) : undefined;
  const isWrongCode = getApiErrorCode(error) === 'wrong_code';

  return (
    <RestoreStepCard
      icon={MailCheck}
      title={t('pro.restore.code.title')}
      message={t('pro.restore.code.message')}
    >
      <AppText variant="bodyStrong">{email}</AppText>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('pro.restore.code.label')}
            value={field.value}
            errorMessage={fieldState.error?.message ?? (isWrongCode ? errorMessage : undefined)}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            inputStyle={styles.codeInput}
            onChangeText={(text) => {
              if (isWrongCode) confirmation.reset();
              field.onChange(text);
            }}
            onSubmitEditing={confirmCode}
          />
        )}
      />
      {errorMessage && !isWrongCode && <Banner tone="error" message={errorMessage} />}
      {confirmation.data?.isPro === false && (
        <Banner tone="warning" message={t('pro.restore.inactive')} />
      )}
      {resend.data && <Banner message={resend.data} />}
      <Button
        label={t('pro.restore.code.confirm')}
        isBusy={confirmation.isPending}
        isDisabled={!isOnline}
        onPress={confirmCode}
      />
      <View style={[layout.wrappingRow, styles.links]}>
        <Button
          variant="text"
          label={t('pro.restore.code.resend')}
          isBusy={resend.isPending}
          isDisabled={!isOnline || confirmation.isPending}
          onPress={resend.start}
        />
        <Button
          variant="quiet"
          label={t('pro.restore.code.changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
    </RestoreStepCard>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    minHeight: sizes.button,
    fontFamily: textStyles.numberLarge.fontFamily,
    fontSize: textStyles.numberLarge.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
  links: { justifyContent: 'space-evenly', rowGap: 0, columnGap: spacing.card },
});
