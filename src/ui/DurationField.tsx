import { useRef, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { t } from '@/i18n';
import type { DurationText } from '@/lib/quantity';

import { layout } from './layout';
import { FieldError, NumberField } from './TextField';

interface DurationFieldProps {
  /** Refers to the hours input. */
  ref?: Ref<TextInput>;
  /** The accessibility label; each input appends its unit. */
  label: string;
  value: DurationText;
  onChange: (value: DurationText) => void;
  onSubmitEditing?: () => void;
  errorMessage?: string;
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DurationField({ ref, label, value, ...props }: DurationFieldProps): ReactNode {
  const minutesRef = useRef<TextInput>(null);
  const sharedProps = {
    isLabelHidden: true,
    isInvalid: props.errorMessage !== undefined,
    isEmphasized: props.isEmphasized,
    placeholder: '0',
    style: layout.grow,
  };
  return (
    <View style={[layout.tightStack, props.style]}>
      <View style={layout.row}>
        <NumberField
          {...sharedProps}
          ref={ref}
          label={t('common.duration.hoursLabel', { label })}
          unit={t('common.duration.hoursUnit')}
          value={value.hours}
          onChangeText={(hours) => props.onChange({ ...value, hours })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => minutesRef.current?.focus()}
        />
        <NumberField
          {...sharedProps}
          ref={minutesRef}
          label={t('common.duration.minutesLabel', { label })}
          unit={t('common.duration.minutesUnit')}
          value={value.minutes}
          onChangeText={(minutes) => props.onChange({ ...value, minutes })}
          returnKeyType={props.onSubmitEditing ? 'next' : 'done'}
          submitBehavior={props.onSubmitEditing ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={props.onSubmitEditing}
        />
      </View>
      <FieldError message={props.errorMessage} />
    </View>
  );
}
