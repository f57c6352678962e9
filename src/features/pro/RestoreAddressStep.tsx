import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { t } from '@/i18n';
import { useServices } from '@/state/appContext';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

import { EmailField, type EmailValues } from './EmailField';
import { describeRequestError } from './requestErrors';
import { RestoreStepCard } from './RestoreStepCard';

interface RestoreAddressStepProps {
  form: UseFormReturn<EmailValues>;
  isOnline: boolean;
  onContinue: (email: string) => void;
}

export function RestoreAddressStep(props: RestoreAddressStepProps): ReactNode {
  const { form, isOnline, onContinue } = props;
  const { accountClient } = useServices();
  const codeRequest = useExclusiveMutation(async (email: string) => {
    await accountClient.requestRestoreCode(email);
    onContinue(email);
  });
  const requestCode = form.handleSubmit(({ email }) => codeRequest.start(email));

  return (
    <RestoreStepCard
      icon={Mail}
      title={t('pro.restore.address.title')}
      message={t('pro.restore.address.message')}
    >
      <EmailField control={form.control} onSubmit={requestCode} />
      {codeRequest.error && (
        <Banner tone="error" message={describeRequestError(codeRequest.error)} />
      )}
      <Button
        label={t('pro.restore.address.send')}
        isBusy={codeRequest.isPending}
        isDisabled={!isOnline}
        onPress={requestCode}
      />
      {/* The system may close the app while the baker reads the e-mail. */}
      <Button
        variant="quiet"
        label={t('pro.restore.address.hasCode')}
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </RestoreStepCard>
  );
}
