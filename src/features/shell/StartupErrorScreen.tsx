import type { ReactNode } from 'react';

import { NewerDatabaseError } from '@/db/migrations';
import { t } from '@/i18n';
import { Page } from '@/ui/Page';
import { StatusView } from '@/ui/StatusView';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  return (
    <Page>
      {error instanceof NewerDatabaseError ? (
        <StatusView title={t('common.error.newerTitle')} message={t('common.error.newerMessage')} />
      ) : (
        <StatusView
          title={t('common.error.openTitle')}
          message={t('common.error.openMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </Page>
  );
}
