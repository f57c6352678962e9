import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { FieldError } from '@/ui/TextField';
import { useColors } from '@/ui/useColors';

interface MeasurementRowProps {
  name: string;
  /** The line under the name. A row that has one is highlighted as changed. */
  changeText: string | null;
  errorMessage: string | undefined;
  onReset: () => void;
  /** The field. */
  children: ReactNode;
}

/** A value that is prefilled from the recipe: a weight, the oven temperature or a stage time. */
export function MeasurementRow(props: MeasurementRowProps): ReactNode {
  const { name, changeText } = props;
  const colors = useColors();
  const isChanged = changeText !== null;
  return (
    <View style={[styles.row, isChanged && { backgroundColor: colors.highlightContainer }]}>
      <View style={styles.line}>
        <View style={styles.label}>
          <View style={layout.grow}>
            <AppText variant={isChanged ? 'bodyStrong' : 'body'}>{name}</AppText>
            {isChanged && (
              <AppText variant="small" color="onSurfaceVariant">
                {changeText}
              </AppText>
            )}
          </View>
          {isChanged && (
            <IconButton
              variant="quiet"
              icon={Undo2}
              label={t('bakes.editor.reset', { name })}
              onPress={props.onReset}
            />
          )}
        </View>
        {props.children}
      </View>
      <FieldError message={props.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingLeft: spacing.gap, paddingRight: 10, paddingVertical: 6 },
  line: { ...layout.wrappingRow, gap: spacing.xs, justifyContent: 'flex-end' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    // Takes nearly all the free width of a line that it shares with the field.
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 130,
  },
});
