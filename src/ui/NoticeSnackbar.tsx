import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { dismissNotice, useNoticeStore } from '@/state/notice';
import { borderWidths, durations, radii, sizes, spacing, textStyles } from '@/theme';

import { AppText } from './AppText';
import { FORM_TOOLBAR_CLEARANCE } from './FormBody';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from './useColors';
import { useKeyboardHeight } from './useKeyboardHeight';

// Clears the tab bar and a PageFooter.
const BOTTOM_OFFSET = 84;

export function NoticeSnackbar(): ReactNode {
  const { notice, sequenceNumber } = useNoticeStore();
  const colors = useColors();
  const keyboardHeight = useKeyboardHeight();
  if (!notice) return null;

  // The keyboard's height includes the bottom inset, which Snackbar adds as padding.
  const wrapperStyle =
    keyboardHeight > 0
      ? { bottom: keyboardHeight + FORM_TOOLBAR_CLEARANCE, paddingBottom: 0 }
      : { bottom: BOTTOM_OFFSET };

  return (
    // A new Portal for each notice puts it above a sheet that is already open.
    <Portal key={sequenceNumber}>
      <Snackbar
        visible
        // NoticeMessage announces the text, which Android's live region would repeat.
        accessibilityLiveRegion="none"
        duration={durations.notice}
        onDismiss={() => {
          // The action runs first, and may already have shown another notice.
          if (useNoticeStore.getState().sequenceNumber === sequenceNumber) dismissNotice();
        }}
        action={
          notice.action && {
            ...notice.action,
            labelStyle: textStyles.bodyStrong,
            contentStyle: styles.action,
          }
        }
        wrapperStyle={wrapperStyle}
        style={[styles.snackbar, { borderColor: colors.fieldOutline }]}
      >
        <NoticeMessage message={notice.message} />
      </Snackbar>
    </Portal>
  );
}

function NoticeMessage({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <AppText color="onNavigationStrong">{message}</AppText>;
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.screen,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
  },
  action: { minHeight: sizes.touchTarget },
});
