import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import type { Recipe } from '@/lib/recipe';
import { borderWidths, radii } from '@/theme';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { StatusView } from '@/ui/StatusView';
import { useColors } from '@/ui/useColors';

interface TooFewBakesViewProps {
  recipe: Recipe;
  title: string;
  message: string;
}

export function TooFewBakesView({ recipe, ...text }: TooFewBakesViewProps): ReactNode {
  const colors = useColors();
  return (
    <StatusView
      {...text}
      illustration={
        <View style={layout.columns}>
          <BakePicture
            category={recipe.category}
            style={[styles.tile, { borderColor: colors.outline }]}
          />
          <View style={[styles.tile, styles.emptyTile, { borderColor: colors.fieldOutline }]}>
            <Icon source={Plus} size={32} color="onSurfaceVariant" />
          </View>
        </View>
      }
      action={{
        label: t('compare.logBake'),
        onPress: () => router.push({ pathname: '/bakes/new', params: { recipeId: recipe.id } }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: 112, height: 112, borderRadius: radii.card, borderWidth: borderWidths.thick },
  emptyTile: { alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed' },
});
