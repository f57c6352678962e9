import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';

import { t } from '@/i18n';
import { borderWidths, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import type { Action } from './Banner';
import { Button, type ButtonVariant } from './Button';
import { Overlay } from './Overlay';
import { useColors } from './useColors';

interface ConfirmDialogProps {
  title: string;
  message: string;
  actions: (Action & { variant?: ButtonVariant; isBusy?: boolean })[];
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question with its answers, open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  actions,
  cancelLabel = t('common.cancel'),
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const colors = useColors();
  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.background, borderColor: colors.outline },
        ]}
      >
        <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="quiet" label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    margin: spacing.xl,
    borderWidth: borderWidths.thick,
    borderRadius: radii.sheet,
  },
  content: { gap: 10, padding: 20, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
});
