import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { ChipGroup, type Choice } from '@/ui/Chip';
import { layout } from '@/ui/layout';

interface LabeledChipGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function LabeledChipGroup<Value>({
  label,
  ...props
}: LabeledChipGroupProps<Value>): ReactNode {
  return (
    <View style={layout.tightStack}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <ChipGroup accessibilityLabel={label} {...props} />
    </View>
  );
}
