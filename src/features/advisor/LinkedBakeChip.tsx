import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import { useFormatter } from '@/state/appContext';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';

import { formatBakeLabel } from './bakeLabel';
import { LinkBakeSheet } from './LinkBakeSheet';

interface LinkedBakeChipProps {
  bake: Bake | null;
  onChange: (bakeId: string | null) => void;
}

export function LinkedBakeChip({ bake, onChange }: LinkedBakeChipProps): ReactNode {
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = bake && formatBakeLabel(bake, formatter);
  return (
    <View style={styles.row}>
      <Chip
        icon={Link}
        label={name ?? t('advisor.bake.link')}
        accessibilityLabel={name ? t('advisor.bake.change', { name }) : undefined}
        isSelected={bake !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {bake && (
        <IconButton
          variant="quiet"
          icon={X}
          label={t('advisor.bake.unlink')}
          onPress={() => onChange(null)}
        />
      )}
      {isSheetOpen && (
        <LinkBakeSheet
          onSelect={(bakeId) => {
            setIsSheetOpen(false);
            onChange(bakeId);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
