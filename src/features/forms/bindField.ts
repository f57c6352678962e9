import type { RefCallback } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { TextFieldProps } from '@/ui/TextField';

interface TextController {
  field: { ref: RefCallback<TextInput>; value: string; onChange: (text: string) => void };
  fieldState: ControllerFieldState;
}

/** Returns the TextField props for the result of `useController`. */
export function bindField({ field, fieldState }: TextController): Partial<TextFieldProps> {
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    errorMessage: fieldState.error?.message,
  };
}

/** As `bindField`, for a field too narrow to hold its message. The caller shows it below the row. */
export function bindNarrowField(controller: TextController): Partial<TextFieldProps> {
  const { errorMessage, ...fieldProps } = bindField(controller);
  return { ...fieldProps, isInvalid: errorMessage !== undefined, accessibilityHint: errorMessage };
}

/** Returns the TextField props that make the return key run `focusNext` with the keyboard open. */
export function bindNextKey(focusNext: () => void): Partial<TextFieldProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext };
}
