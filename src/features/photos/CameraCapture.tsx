import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { t } from '@/i18n';
import { showNotice } from '@/state/notice';
import { durations, radii, spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { Overlay } from '@/ui/Overlay';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

import { ViewerFrame } from './ViewerFrame';
import { ViewerMessage } from './ViewerMessage';

interface CameraCaptureProps {
  /** Receives the temporary file of the photo that the baker accepted. */
  onCapture: (sourceUri: string) => void;
  onClose: () => void;
}

/** A full-screen camera, open for as long as it is mounted. Permission must already be granted. */
export function CameraCapture({ onCapture, onClose }: CameraCaptureProps): ReactNode {
  const colors = useColors();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing'>('starting');
  // Separate from `status`, because onCameraReady can still fire after onMountError.
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const [capturedUri, setCapturedUri] = useState<string | null>(null);

  async function takePhoto(): Promise<void> {
    setStatus('capturing');
    try {
      const picture = await cameraRef.current?.takePictureAsync();
      setCapturedUri(picture?.uri ?? null);
    } catch {
      showNotice({ message: t('bakes.photos.capture.failed') });
    }
    setStatus('ready');
  }

  function renderControls(): ReactNode {
    if (hasMountFailed) return null;
    if (capturedUri === null) {
      return (
        <Touchable
          accessibilityLabel={t('bakes.photos.capture.shutter')}
          disabled={status !== 'ready'}
          onPress={takePhoto}
          style={[styles.shutter, { borderColor: colors.onNavigationStrong }]}
        >
          <View style={[styles.shutterDisc, { backgroundColor: colors.highlight }]} />
        </Touchable>
      );
    }
    return (
      <>
        <Button
          variant="secondary"
          label={t('bakes.photos.capture.retake')}
          onPress={() => setCapturedUri(null)}
          style={layout.grow}
        />
        <Button
          variant="highlight"
          label={t('bakes.photos.capture.use')}
          onPress={() => onCapture(capturedUri)}
          style={layout.grow}
        />
      </>
    );
  }

  return (
    <Overlay>
      <Modal
        isVisible
        coverScreen={false}
        hasBackdrop={false}
        animationIn="fadeIn"
        animationInTiming={durations.fast}
        onBackButtonPress={onClose}
        style={styles.modal}
      >
        <ViewerFrame
          title={t('bakes.photos.takePhoto')}
          closeLabel={t('bakes.photos.capture.close')}
          onClose={onClose}
          footer={renderControls()}
        >
          {hasMountFailed ? (
            <ViewerMessage
              icon={CameraOff}
              title={t('bakes.photos.capture.unavailableTitle')}
              message={t('bakes.photos.capture.unavailableMessage')}
            />
          ) : (
            // The camera keeps running behind the captured photo, so that Retake is immediate.
            <CameraView
              ref={cameraRef}
              facing="back"
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setStatus('ready')}
              onMountError={() => setHasMountFailed(true)}
              style={layout.fill}
            />
          )}
          {capturedUri !== null && (
            <Image
              accessible
              accessibilityLabel={t('bakes.photos.capture.preview')}
              source={{ uri: capturedUri }}
              contentFit="contain"
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.viewer }]}
            />
          )}
        </ViewerFrame>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  shutter: { width: 76, height: 76, padding: spacing.xs, borderWidth: 4, borderRadius: radii.pill },
  shutterDisc: { flex: 1, borderRadius: radii.pill },
});
