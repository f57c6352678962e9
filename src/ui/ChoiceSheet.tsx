import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { RowCard } from './Card';
import type { Choice } from './Chip';
import { Icon } from './Icon';
import { ActionRow } from './Row';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of a short list of choices, then closes. */
export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <RowCard>
        {props.choices.map((choice) => (
          <ActionRow
            key={choice.label}
            title={choice.label}
            isChecked={choice.value === props.value}
            trailing={choice.value === props.value ? <Icon source={Check} /> : null}
            onPress={() => {
              props.onClose();
              props.onChange(choice.value);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
