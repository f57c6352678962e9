import { Image } from 'expo-image';
import { Stack, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { t } from '@/i18n';
import type { Bake, Photo } from '@/lib/bake';
import { useFormatter } from '@/state/appContext';
import { useBake } from '@/state/journal';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { QueryPage } from '@/ui/QueryPage';
import { useChangeAnnouncement } from '@/ui/useAnnouncement';

import { usePhotoUri } from './usePhotoUri';
import { ViewerFrame } from './ViewerFrame';
import { ViewerMessage } from './ViewerMessage';

// From iOS 26 a swipe anywhere goes back by default, which competes with the carousel.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function PhotoViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; index?: string }>();
  const requestedIndex = Number(params.index);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryPage query={useBake(params.id)} notFoundKind="bake">
        {(bake) => (
          <PhotoViewer
            bake={bake}
            initialIndex={bake.photos[requestedIndex] ? requestedIndex : 0}
          />
        )}
      </QueryPage>
    </>
  );
}

function PhotoViewer({ bake, initialIndex }: { bake: Bake; initialIndex: number }): ReactNode {
  const { formatDay } = useFormatter();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const carouselRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = bake.photos.length;
  const counterText = t('bakes.photos.counter', { number: currentIndex + 1, total });
  useChangeAnnouncement(counterText);

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    carouselRef.current?.scrollTo({ index, animated: !isMotionReduced });
  }

  const pager = total > 1 && (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('bakes.photos.viewer.previous')}
        isDisabled={currentIndex === 0}
        onPress={() => showPhoto(currentIndex - 1)}
      />
      <AppText variant="number" color="onNavigationStrong" align="center" style={styles.counter}>
        {counterText}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('bakes.photos.viewer.next')}
        isDisabled={currentIndex === total - 1}
        onPress={() => showPhoto(currentIndex + 1)}
      />
    </>
  );

  return (
    <ViewerFrame
      label={formatDay(bake.bakedAt)}
      title={bake.snapshot.name}
      closeLabel={t('common.close')}
      onClose={goBack}
      footer={pager}
    >
      {total === 0 ? (
        <ViewerMessage
          icon={ImageOff}
          title={t('bakes.photos.viewer.emptyTitle')}
          message={t('bakes.photos.viewer.emptyMessage')}
        />
      ) : (
        <Carousel
          // The carousel keeps its first measured height, which split screen can change.
          key={height}
          ref={carouselRef}
          data={bake.photos}
          keyExtractor={(photo) => photo.id}
          defaultIndex={currentIndex}
          loop={false}
          itemSize={width}
          style={[layout.fill, { width }]}
          onSnapToItem={setCurrentIndex}
          renderItem={({ item, index }) => (
            <View aria-hidden={index !== currentIndex} style={layout.fill}>
              <FullPhoto
                photo={item}
                label={t('bakes.photos.photoLabel', { number: index + 1, total })}
              />
            </View>
          )}
        />
      )}
    </ViewerFrame>
  );
}

function FullPhoto({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const uri = usePhotoUri(photo, 'full');
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (uri === undefined) return null;
  if (uri === null || isUnreadable) {
    return (
      <ViewerMessage
        icon={ImageOff}
        title={t('bakes.photos.viewer.missingTitle')}
        message={t('bakes.photos.viewer.missingMessage')}
      />
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      contentFit="contain"
      draggable={false}
      onError={() => setIsUnreadable(true)}
      style={layout.fill}
    />
  );
}

const styles = StyleSheet.create({ counter: { minWidth: 88 } });
