import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';

import { t } from '@/i18n';
import { useIsOnline } from '@/state/useIsOnline';
import { Banner } from '@/ui/Banner';
import { FormBody, FormToolbar } from '@/ui/FormBody';
import { StackHeader } from '@/ui/Headers';
import { goBack } from '@/ui/navigation';
import { Page } from '@/ui/Page';

import { useEmailForm } from './EmailField';
import { ProOwnedView } from './ProOwnedView';
import { RestoreAddressStep } from './RestoreAddressStep';
import { RestoreCodeStep } from './RestoreCodeStep';
import { StoreRestore } from './StoreRestore';
import { useCanRestore } from './useCanRestore';
import { useLeaveOnUnlock } from './useLeaveOnUnlock';

export function RestoreScreen(): ReactNode {
  const canRestore = useCanRestore();
  useLeaveOnUnlock(!canRestore, goBack);
  return (
    <Page>
      <StackHeader title={t('pro.restorePurchase')} />
      {canRestore ? <RestoreSteps /> : <ProOwnedView onContinue={goBack} />}
    </Page>
  );
}

function RestoreSteps(): ReactNode {
  const isOnline = useIsOnline();
  const emailForm = useEmailForm();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  return (
    <>
      <FormBody>
        {!isOnline && <Banner tone="warning" icon={WifiOff} message={t('pro.restore.offline')} />}
        {codeRecipient === null ? (
          <RestoreAddressStep form={emailForm} isOnline={isOnline} onContinue={setCodeRecipient} />
        ) : (
          <RestoreCodeStep
            email={codeRecipient}
            isOnline={isOnline}
            onChangeAddress={() => setCodeRecipient(null)}
          />
        )}
        <StoreRestore isOnline={isOnline} />
      </FormBody>
      <FormToolbar />
    </>
  );
}
