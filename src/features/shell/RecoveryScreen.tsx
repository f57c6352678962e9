import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { Page } from '@/ui/Page';
import { StatusView } from '@/ui/StatusView';

export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page>
      <StatusView
        title={t('common.error.renderTitle')}
        message={t('common.error.renderMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Page>
  );
}
