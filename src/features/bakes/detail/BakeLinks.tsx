import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { hasDeletedRecipe, type Bake } from '@/lib/bake';
import { useIsPro } from '@/state/entitlement';
import { Banner } from '@/ui/Banner';
import { RowCard } from '@/ui/Card';
import { LockBadge } from '@/ui/LockBadge';
import { ActionRow } from '@/ui/Row';

export function BakeLinks({ bake }: { bake: Bake }): ReactNode {
  const isPro = useIsPro();
  const { id, recipeId } = bake;
  return (
    <>
      {hasDeletedRecipe(bake) && <Banner message={t('bakes.detail.recipeDeleted')} />}
      <RowCard>
        {recipeId !== null && (
          <ActionRow
            icon={BookOpen}
            title={t('bakes.detail.openRecipe')}
            onPress={() => router.push(`/recipes/${recipeId}`)}
          />
        )}
        {recipeId !== null && (
          <ActionRow
            icon={Repeat}
            title={t('bakes.detail.bakeAgain')}
            description={t('bakes.detail.bakeAgainHint')}
            onPress={() => router.push(`/recipes/${recipeId}?sourceBakeId=${id}`)}
          />
        )}
        <ActionRow
          icon={MessageCircle}
          title={t('bakes.detail.askAdvisor')}
          trailing={isPro ? undefined : <LockBadge />}
          onPress={() => router.push(`/advisor?bakeId=${id}`)}
        />
      </RowCard>
    </>
  );
}
