import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { dismissNotice, useNoticeStore } from '@/state/notice';
import { durations, radii, sizes, spacing, textStyles } from '@/theme';

import { AppText } from './AppText';

// Clears the tab bar and a PageFooter.
const BOTTOM_OFFSET = 84;

export function NoticeSnackbar(): ReactNode {
  const { notice, sequenceNumber } = useNoticeStore();
  if (!notice) return null;
  return (
    // A new Portal for each notice puts it above a sheet that is already open.
    <Portal key={sequenceNumber}>
      <Snackbar
        visible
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
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <AppText color="onNavigationStrong">{notice.message}</AppText>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.screen, borderRadius: radii.control },
  action: { minHeight: sizes.touchTarget },
});
