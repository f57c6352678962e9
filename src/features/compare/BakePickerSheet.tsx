import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HistoryEntry } from '@/db/comparisons';
import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { useFormatter } from '@/state/appContext';
import { borderWidths, radii } from '@/theme';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { PagedList } from '@/ui/PagedList';
import { Sheet } from '@/ui/Sheet';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

import { BakeHeadline, buildSpokenHeadline } from './BakeHeadline';
import { useHistoryEntries } from './useHistoryEntries';

interface BakePickerSheetProps {
  recipeId: string;
  selectedId: string;
  otherSideId: string;
  onSelect: (bake: Bake) => void;
  onClose: () => void;
}

export function BakePickerSheet(props: BakePickerSheetProps): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const query = useHistoryEntries(props.recipeId);

  function renderEntry({ item: entry }: { item: HistoryEntry }): ReactElement {
    const isSelected = entry.bake.id === props.selectedId;
    const otherSideBadge = entry.bake.id === props.otherSideId && (
      <Badge tone="muted" label={t('compare.side.otherSide')} />
    );
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={buildSpokenHeadline(entry, formatter)}
        onPress={() => {
          props.onClose();
          props.onSelect(entry.bake);
        }}
        style={[
          styles.option,
          isSelected
            ? { backgroundColor: colors.highlightContainer, borderColor: colors.outline }
            : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <BakeHeadline
          entry={entry}
          trailing={isSelected ? <Icon source={Check} /> : otherSideBadge}
        />
      </Touchable>
    );
  }

  return (
    <Sheet isList title={t('compare.side.pickerTitle')} onClose={props.onClose}>
      <PagedList
        query={query}
        emptyView={null}
        keyExtractor={(entry) => entry.bake.id}
        renderItem={renderEntry}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: borderWidths.thick, borderRadius: radii.card },
});
