import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { bindField } from '@/features/recipes/editor/bindField';
import { NumberField, TextField, type TextFieldProps } from '@/ui/TextField';

import type { BakeFormControl } from './bakeFormValues';

type ExtraChangeField = 'name' | 'grams' | 'subject' | 'from' | 'to' | 'text';

interface FormTextFieldProps extends TextFieldProps {
  control: BakeFormControl;
  name: 'notes' | 'snapshot.name' | `extraChanges.${number}.${ExtraChangeField}`;
  /** Makes it a number field. */
  unit?: string;
}

export function FormTextField({ control, name, unit, ...props }: FormTextFieldProps): ReactNode {
  const fieldProps = { ...props, ...bindField(useController({ control, name })) };
  return unit ? <NumberField unit={unit} {...fieldProps} /> : <TextField {...fieldProps} />;
}
