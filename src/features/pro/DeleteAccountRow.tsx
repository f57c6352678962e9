import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';

import { t } from '@/i18n';
import { useServices } from '@/state/appContext';
import { useHasServerSession } from '@/state/entitlement';
import { showNotice } from '@/state/notice';
import { useExclusiveMutation } from '@/state/useExclusiveMutation';
import { RowCard } from '@/ui/Card';
import { ActionRow } from '@/ui/Row';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { describeRequestError } from './requestErrors';
import { useEndSession } from './useEndSession';

export function DeleteAccountRow(): ReactNode {
  const { accountClient } = useServices();
  const endSession = useEndSession();
  const hasServerSession = useHasServerSession();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useExclusiveMutation(async () => {
    try {
      await accountClient.deleteAccount();
      await endSession('account_deleted');
      showNotice({ message: t('pro.deleteAccount.deleted') });
    } catch (error) {
      const reason = describeRequestError(error);
      showNotice({ message: t('pro.deleteAccount.failed', { reason }) });
    }
    setIsConfirming(false);
  });

  if (!hasServerSession) return null;
  return (
    <>
      <RowCard>
        <ActionRow
          icon={UserX}
          color="error"
          title={t('pro.deleteAccount.row')}
          description={t('pro.deleteAccount.description')}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      {isConfirming && (
        <DeleteAccountDialog
          isDeleting={deletion.isPending}
          onConfirm={deletion.start}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
