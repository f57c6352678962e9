import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BakePicture } from '@/features/photos/BakePicture';
import { t } from '@/i18n';
import type { Bake, Photo } from '@/lib/bake';
import { borderWidths, radii, sizes } from '@/theme';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

/** The first photo large, and the others as thumbnails below it. */
export function BakePhotos({ bake }: { bake: Bake }): ReactNode {
  const { photos } = bake;
  const { category } = bake.snapshot;
  const coverStyle = [styles.cover, { borderColor: useColors().outline }];

  function renderPhoto(photo: Photo, index: number): ReactNode {
    const isCover = index === 0;
    return (
      <Touchable
        key={photo.id}
        accessibilityLabel={t('bakes.photos.open', { number: index + 1, total: photos.length })}
        onPress={() => router.push(`/bakes/${bake.id}/photos?index=${index}`)}
        style={isCover ? styles.coverButton : styles.thumbnailButton}
      >
        <BakePicture
          photo={photo}
          category={category}
          size={isCover ? 'full' : 'thumbnail'}
          style={isCover ? [coverStyle, styles.photoCover] : styles.thumbnail}
        />
      </Touchable>
    );
  }

  if (photos.length === 0) {
    return <BakePicture category={category} style={[coverStyle, styles.illustrationCover]} />;
  }
  return <View style={layout.wrappingRow}>{photos.map(renderPhoto)}</View>;
}

const styles = StyleSheet.create({
  cover: { borderWidth: borderWidths.thick, borderRadius: radii.card },
  coverButton: { width: '100%' },
  photoCover: { aspectRatio: 3 / 2 },
  illustrationCover: { height: 132 },
  thumbnailButton: { flexGrow: 1, flexBasis: sizes.touchTarget, maxWidth: sizes.thumbnail },
  thumbnail: { aspectRatio: 1, borderRadius: radii.field },
});
