import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';

export interface SuggestionProps {
  hasLinkedBake: boolean;
  onSelect: (question: string) => void;
}

export function listSuggestions(hasLinkedBake: boolean): string[] {
  const group = hasLinkedBake ? 'linked' : 'general';
  return Object.values(t(`advisor.suggestions.${group}`, { returnObjects: true }));
}

export function SuggestionChips({ hasLinkedBake, onSelect }: SuggestionProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {listSuggestions(hasLinkedBake).map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
