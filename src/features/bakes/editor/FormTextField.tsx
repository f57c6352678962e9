import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { bindField } from '@/features/forms/bindField';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import type { BakeFormControl } from './bakeFormValues';

type ExtraChangeField = 'name' | 'subject' | 'from' | 'to' | 'text';

interface FormTextFieldProps extends TextFieldProps {
  control: BakeFormControl;
  name: 'notes' | 'snapshot.name' | `extraChanges.${number}.${ExtraChangeField}`;
}

export function FormTextField({ control, name, ...props }: FormTextFieldProps): ReactNode {
  return <TextField {...props} {...bindField(useController({ control, name }))} />;
}
