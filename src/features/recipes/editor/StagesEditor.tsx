import { createContext, use, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { t } from '@/i18n';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { playSelectionHaptic } from '@/ui/haptics';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';

import type { RecipeForm } from './formValues';
import { StageFields } from './StageFields';
import { useFormRows, type RowActions } from './useFormRows';

const DRAGGED_SCALE = 1.02;

interface StageRows {
  form: RecipeForm;
  actions: RowActions;
  rowKeys: string[];
}

// Sortable passes a new index to an item one render late, and a field that renders with a stale
// index registers under the wrong path. The context delivers the order in the same render.
const StageRowsContext = createContext<StageRows | null>(null);

interface StagesEditorProps {
  form: RecipeForm;
  /** The scroll view that scrolls when a dragged stage nears its edge. */
  scrollableRef: SortableGridProps<string>['scrollableRef'];
}

export function StagesEditor({ form, scrollableRef }: StagesEditorProps): ReactNode {
  const { rowKeys, actions } = useFormRows(form, 'stages');
  return (
    <StageRowsContext value={{ form, actions, rowKeys }}>
      <View style={layout.tightStack}>
        <SectionHeader title={t('recipes.sections.stages')} />
        <AppText variant="small" color="onSurfaceVariant">
          {t('recipes.stage.hint')}
        </AppText>
      </View>
      <Sortable.Grid
        data={rowKeys}
        renderItem={renderStage}
        rowGap={spacing.md}
        customHandle
        overDrag="vertical"
        activeItemScale={DRAGGED_SCALE}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        scrollableRef={scrollableRef}
        onDragStart={() => {
          Keyboard.dismiss();
          playSelectionHaptic();
        }}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) actions.moveRow(fromIndex, toIndex);
        }}
      />
    </StageRowsContext>
  );
}

function renderStage({ item }: { item: string }): ReactNode {
  return <SortableStage rowKey={item} />;
}

function SortableStage({ rowKey }: { rowKey: string }): ReactNode {
  const stageRows = use(StageRowsContext);
  if (!stageRows?.rowKeys.includes(rowKey)) return null;

  const { form, actions, rowKeys } = stageRows;
  const index = rowKeys.indexOf(rowKey);
  const isLast = index === rowKeys.length - 1;
  return <StageFields form={form} actions={actions} index={index} isLast={isLast} />;
}
