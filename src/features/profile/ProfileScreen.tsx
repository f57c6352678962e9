import Constants from 'expo-constants';
import { memo, type ReactNode } from 'react';

import { BackupSection } from '@/features/backup/BackupSection';
import { DeleteAccountRow } from '@/features/pro/DeleteAccountRow';
import { ProSection } from '@/features/pro/ProSection';
import { t } from '@/i18n';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { SectionHeader, TabHeader } from '@/ui/Headers';
import { Page, PageBody } from '@/ui/Page';

import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { PreferencesCard } from './PreferencesCard';

export const ProfileScreen = memo(function ProfileScreen(): ReactNode {
  return (
    <Page>
      <TabHeader label={t('profile.label')} title={t('profile.title')} />
      <PageBody>
        <ProSection />
        <BackupSection />
        <SectionHeader title={t('profile.preferences.title')} />
        <PreferencesCard />
        <SectionHeader title={t('profile.journal.title')} />
        <RowCard>
          <ExportRow />
          <ImportRow />
          <DeleteAllRow />
        </RowCard>
        <DeleteAccountRow />
        <AppText variant="small" color="onSurfaceVariant" align="center">
          {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </PageBody>
    </Page>
  );
});
