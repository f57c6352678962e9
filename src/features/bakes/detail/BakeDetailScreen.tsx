import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BakeBackupStatus } from '@/features/backup/BakeBackupStatus';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { useFormatter } from '@/state/appContext';
import { useBake } from '@/state/journal';
import { ActionSheet } from '@/ui/ActionSheet';
import { Button, IconButton } from '@/ui/Button';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Page, PageBody, PageFooter } from '@/ui/Page';
import { QueryPage } from '@/ui/QueryPage';

import { BakedRecipe } from './BakedRecipe';
import { BakeLinks } from './BakeLinks';
import { BakePhotos } from './BakePhotos';
import { ChangeList } from './ChangeList';
import { RatingSummary } from './RatingSummary';
import { useBakeDeletion } from './useBakeDeletion';

export const BakeDetailScreen = memo(function BakeDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryPage query={useBake(id)} notFoundKind="bake">
      {(bake) => <BakeDetail bake={bake} />}
    </QueryPage>
  );
});

function BakeDetail({ bake }: { bake: Bake }): ReactNode {
  const { formatFullDay } = useFormatter();
  const deleteBake = useBakeDeletion(bake.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openEditor(): void {
    router.push(`/bakes/${bake.id}/edit`);
  }

  return (
    <Page>
      <StackHeader
        label={formatFullDay(bake.bakedAt)}
        title={bake.snapshot.name}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <PageBody>
        <BakePhotos bake={bake} />
        <BakeBackupStatus bakeId={bake.id} />
        <RatingSummary bake={bake} />
        <ChangeList setup={bake} />
        <BakedRecipe setup={bake} />
        <BakeLinks bake={bake} />
      </PageBody>
      <PageFooter>
        <View style={layout.columns}>
          <Button variant="secondary" icon={Pencil} label={t('common.edit')} onPress={openEditor} />
          <Button
            label={t('bakes.detail.compare')}
            onPress={() => router.push(`/compare?bakeId=${bake.id}`)}
            style={layout.grow}
          />
        </View>
      </PageFooter>
      {isMenuOpen && (
        <ActionSheet
          title={bake.snapshot.name}
          actions={[
            { icon: Pencil, label: t('bakes.detail.edit'), onPress: openEditor },
            {
              icon: Trash,
              label: t('bakes.detail.delete'),
              isDestructive: true,
              onPress: deleteBake,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Page>
  );
}
