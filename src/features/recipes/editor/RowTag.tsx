import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { borderWidths, radii, sizes, spacing, type ColorName } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Touchable } from '@/ui/Touchable';
import { useChangeAnnouncement } from '@/ui/useAnnouncement';
import { useColors } from '@/ui/useColors';

import type { FormRowProps } from './useFormRows';

const TAG_WIDTH = 52;
const TAG_ICON_SIZE = 17;

const TONES = {
  highlight: { fill: 'highlight', content: 'onHighlight' },
  timer: { fill: 'timerContainer', content: 'timer' },
  muted: { fill: 'surfaceVariant', content: 'onSurfaceVariant' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type TagTone = keyof typeof TONES;

/** The row that a tag describes. `name` is the text in its name field. */
export type RowTagSource = Omit<FormRowProps, 'isLast'> & { name: string };

type RowPosition = Pick<FormRowProps, 'actions' | 'index'>;

interface RowTagProps extends RowPosition {
  label: string;
  accessibilityLabel: string;
  icon: IconSource;
  tone: TagTone;
  sheetTitle: string;
  /** The controls that change the tag. */
  children: ReactNode;
}

/** Shows a row's type, and opens a sheet to change the type or to move or remove the row. */
export function RowTag(props: RowTagProps): ReactNode {
  const { actions, index } = props;
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { fill, content } = TONES[props.tone];
  return (
    <>
      <Touchable
        accessibilityLabel={props.accessibilityLabel}
        onPress={() => setIsSheetOpen(true)}
        style={[layout.centered, styles.tag, { backgroundColor: colors[fill] }]}
      >
        <Icon source={props.icon} color={content} size={TAG_ICON_SIZE} />
        <AppText variant="tab" color={content}>
          {props.label}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={props.sheetTitle} onClose={() => setIsSheetOpen(false)}>
          {props.children}
          <MoveButtons actions={actions} index={index} />
          <View style={layout.columns}>
            <Button
              variant="danger"
              icon={Trash}
              label={t('recipes.editor.remove')}
              onPress={() => actions.removeRow(index)}
              style={layout.grow}
            />
            <Button
              label={t('common.done')}
              onPress={() => setIsSheetOpen(false)}
              style={layout.grow}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

/** Stands in for the tag of a blank row, so that the row's fields line up with the others. */
export function BlankTag(): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[layout.centered, styles.tag, styles.blankTag, { borderColor: colors.outlineVariant }]}
    >
      <Icon source={Tag} color="fieldOutline" size={TAG_ICON_SIZE} />
    </View>
  );
}

function MoveButtons({ actions, index }: RowPosition): ReactNode {
  const total = actions.countMovableRows();
  const positionText = t('recipes.editor.position', { number: index + 1, total });
  useChangeAnnouncement(positionText);
  if (total < 2) return null;
  return (
    <View style={layout.tightStack}>
      <AppText variant="label">{positionText}</AppText>
      <View style={layout.columns}>
        <Button
          variant="secondary"
          icon={ArrowUp}
          label={t('recipes.editor.moveUp')}
          isDisabled={index === 0}
          onPress={() => actions.moveRow(index, index - 1)}
          style={styles.moveButton}
        />
        <Button
          variant="secondary"
          icon={ArrowDown}
          label={t('recipes.editor.moveDown')}
          isDisabled={index === total - 1}
          onPress={() => actions.moveRow(index, index + 1)}
          style={styles.moveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { minWidth: TAG_WIDTH, minHeight: sizes.field, borderRadius: radii.field },
  blankTag: { borderWidth: borderWidths.thick, borderStyle: 'dashed' },
  moveButton: { flex: 1, paddingHorizontal: spacing.sm },
});
