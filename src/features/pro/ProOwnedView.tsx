import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { Button } from '@/ui/Button';
import { PageBody, PageFooter } from '@/ui/Page';

import { BenefitList } from './BenefitList';
import { ProCard } from './ProCard';

/** The body of Upgrade and Restore for a baker who has nothing to buy or restore. */
export function ProOwnedView({ onContinue }: { onContinue: () => void }): ReactNode {
  return (
    <>
      <PageBody>
        <ProCard
          label={t('pro.name')}
          title={t('pro.owned.title')}
          message={t('pro.owned.message')}
        />
        <BenefitList reason={null} />
      </PageBody>
      <PageFooter>
        <Button label={t('pro.owned.action')} onPress={onContinue} />
      </PageFooter>
    </>
  );
}
