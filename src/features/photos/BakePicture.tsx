import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Category } from '@/lib/recipe';
import type { PhotoSize } from '@/services/photoStorage';
import { radii, sizes } from '@/theme';

import { CategoryIllustration, ILLUSTRATION_BACKGROUNDS } from './CategoryIllustration';
import { usePhotoUri, type PhotoReference } from './usePhotoUri';

interface BakePictureProps {
  photo?: PhotoReference;
  category: Category;
  size?: PhotoSize;
  /** Replaces the default frame, a rounded list thumbnail. */
  style?: StyleProp<ViewStyle>;
}

/** Shows `photo`, or the category's illustration when there is none or its file is missing. */
export function BakePicture({
  photo,
  category,
  size = 'thumbnail',
  style = styles.thumbnail,
}: BakePictureProps): ReactNode {
  const uri = usePhotoUri(photo, size);
  return (
    <View style={[styles.frame, { backgroundColor: ILLUSTRATION_BACKGROUNDS[category] }, style]}>
      <View style={StyleSheet.absoluteFill}>
        {uri === null && <CategoryIllustration category={category} />}
        {uri ? (
          <Image testID="photo" source={{ uri }} recyclingKey={uri} style={styles.image} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.field },
  image: { flex: 1 },
});
