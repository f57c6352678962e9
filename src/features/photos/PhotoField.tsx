import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { t } from '@/i18n';
import type { Photo } from '@/lib/bake';
import { MAX_PHOTO_COUNT } from '@/lib/limits';
import type { Category } from '@/lib/recipe';
import { useServices } from '@/state/appContext';
import { borderWidths, radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

import { BakePicture } from './BakePicture';
import { CameraCapture } from './CameraCapture';
import type { PhotoAttachments, PhotoProblem } from './usePhotoAttachments';

interface PhotoFieldProps {
  photos: Photo[];
  /** Its illustration stands in for a photo whose file is missing. */
  category: Category;
  attachments: PhotoAttachments;
}

export function PhotoField({ photos, category, attachments }: PhotoFieldProps): ReactNode {
  const colors = useColors();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { isImporting, problem } = attachments;

  return (
    <>
      {/* Above the tiles, since the space below them can be off screen. */}
      {problem && <ProblemBanner problem={problem} />}
      <View style={[layout.wrappingRow, styles.tiles]}>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <BakePicture photo={photo} category={category} />
            <Touchable
              accessibilityLabel={t('bakes.photos.remove', { number: index + 1 })}
              onPress={() => attachments.removePhoto(photo)}
              style={styles.removeButton}
            >
              <View
                style={[layout.centered, styles.removeDisc, { backgroundColor: colors.navigation }]}
              >
                <Icon source={X} size={14} color="onNavigationStrong" />
              </View>
            </Touchable>
          </View>
        ))}
        {isImporting && (
          <View style={[layout.centered, styles.tile, { backgroundColor: colors.surfaceVariant }]}>
            <ActivityIndicator accessibilityLabel={t('bakes.photos.importing')} />
          </View>
        )}
        {!isImporting && photos.length < MAX_PHOTO_COUNT && (
          <>
            <SourceTile
              icon={Camera}
              label={t('bakes.photos.camera')}
              accessibilityLabel={t('bakes.photos.addFromCamera')}
              onPress={async () => setIsCameraOpen(await attachments.requestCamera())}
            />
            <SourceTile
              icon={ImageIcon}
              label={t('bakes.photos.library')}
              accessibilityLabel={t('bakes.photos.addFromLibrary')}
              onPress={attachments.pickFromLibrary}
            />
          </>
        )}
        {photos.length > 0 && (
          <AppText variant="small" color="onSurfaceVariant" align="right" style={styles.counter}>
            {t('bakes.photos.counter', { number: photos.length, total: MAX_PHOTO_COUNT })}
          </AppText>
        )}
      </View>
      {isCameraOpen && (
        <CameraCapture
          onCapture={(sourceUri) => {
            setIsCameraOpen(false);
            void attachments.importPhotos([sourceUri]);
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

interface SourceTileProps {
  icon: IconSource;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function SourceTile({ icon, label, ...touchableProps }: SourceTileProps): ReactNode {
  const borderColor = useColors().fieldOutline;
  return (
    <Touchable
      {...touchableProps}
      style={[layout.centered, styles.tile, styles.sourceTile, { borderColor }]}
    >
      <Icon source={icon} color="onSurfaceVariant" />
      <AppText variant="small" color="onSurfaceVariant">
        {label}
      </AppText>
    </Touchable>
  );
}

function ProblemBanner({ problem }: { problem: PhotoProblem }): ReactNode {
  const services = useServices();
  const message = t(`bakes.photos.problem.${problem}`);
  if (problem === 'cameraDenied' || problem === 'libraryDenied') {
    const action = {
      label: t('common.openSettings'),
      onPress: () => services.openSystemSettings(),
    };
    return <Banner tone="warning" message={message} action={action} />;
  }
  return <Banner tone="error" message={message} />;
}

const styles = StyleSheet.create({
  tiles: { gap: 6 },
  tile: { minWidth: sizes.thumbnail, minHeight: sizes.thumbnail, borderRadius: radii.field },
  sourceTile: {
    gap: 2,
    padding: spacing.sm,
    borderWidth: borderWidths.thick,
    borderStyle: 'dashed',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeDisc: { width: spacing.xl, height: spacing.xl, borderRadius: radii.pill },
  counter: { flexGrow: 1 },
});
