import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { t } from '@/i18n';
import { TextField } from '@/ui/TextField';

const MAX_EMAIL_LENGTH = 254;

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, t('pro.email.invalid'))
    .email(t('pro.email.invalid')),
});

export type EmailValues = z.infer<typeof emailFormSchema>;

export function useEmailForm(): UseFormReturn<EmailValues> {
  return useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
}

interface EmailFieldProps {
  control: Control<EmailValues>;
  /** Called for the keyboard's return key. */
  onSubmit?: () => void;
}

export function EmailField({ control, onSubmit }: EmailFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'email' });
  return (
    <TextField
      ref={ref}
      label={t('pro.email.label')}
      placeholder={t('pro.email.placeholder')}
      value={value}
      errorMessage={fieldState.error?.message}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={onSubmit ? 'send' : 'done'}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
