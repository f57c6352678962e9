import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';

interface ViewerMessageProps {
  icon: IconSource;
  title: string;
  message: string;
}

/** Takes the position of a picture on the black background of the viewer or the camera. */
export function ViewerMessage({ icon, title, message }: ViewerMessageProps): ReactNode {
  return (
    <View style={[layout.fill, layout.centered, styles.content]}>
      <Icon source={icon} size={40} color="onNavigation" />
      <AppText role="heading" variant="cardTitle" color="onNavigationStrong" align="center">
        {title}
      </AppText>
      <AppText color="onNavigation" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.xl } });
