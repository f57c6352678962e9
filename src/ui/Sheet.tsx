import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { borderWidths, durations, opacities, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { useColors } from './useColors';
import { useKeyboardHeight } from './useKeyboardHeight';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Gives the content a fixed, tall area and no scroll view, for a list that scrolls itself. */
  isList?: boolean;
  /** The height of an `isList` sheet, which still shrinks to fit a short phone. */
  listHeight?: DimensionValue;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. It renders in a Portal and not in a native
 * modal, which iOS refuses to present while another is closing. The Portal drops context from
 * inside the screen (navigation hooks, a form provider), so pass such values as props.
 *
 * Keep a text field's state in a child of the Sheet. The Portal passes props on one commit late,
 * so with state above it each keystroke is reverted and rewritten, which flickers and breaks IMEs.
 */
export function Sheet({
  title,
  onClose,
  isList = false,
  listHeight = '85%',
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardHeight();

  return (
    <Overlay>
      <Modal
        isVisible
        coverScreen={false}
        deviceWidth={width}
        deviceHeight={height + insets.top + insets.bottom}
        animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
        animationInTiming={durations.normal}
        backdropColor={colors.scrim}
        backdropOpacity={opacities.scrim}
        onBackdropPress={onClose}
        onBackButtonPress={onClose}
        style={[styles.modal, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          role="dialog"
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isList && { height: listHeight },
            {
              backgroundColor: colors.background,
              borderColor: colors.outline,
              paddingBottom: Math.max(keyboardHeight, isList ? 0 : insets.bottom),
            },
          ]}
        >
          <View style={[layout.row, styles.header]}>
            <AppText role="heading" variant="heading" style={layout.grow}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {isList ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
        </View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -borderWidths.thick,
    borderWidth: borderWidths.thick,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { padding: spacing.screen, paddingBottom: spacing.md },
  content: { gap: spacing.gap, padding: spacing.screen, paddingTop: 2 },
});
