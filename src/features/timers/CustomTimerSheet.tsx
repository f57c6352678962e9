import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { readMinutes, readText } from '@/features/forms/fieldReaders';
import { durationTextSchema, unwrapField } from '@/features/forms/fieldSchemas';
import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';
import { MAX_NAME_LENGTH, STAGE_MINUTES_RANGE } from '@/lib/limits';
import type { DurationText } from '@/lib/quantity';
import type { TimerRequest } from '@/lib/timer';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { DurationField } from '@/ui/DurationField';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

import { buildDefaultLabel } from './timerText';

interface CustomTimerValues {
  name: string;
  duration: DurationText;
}

function createSchema(
  formatter: Formatter,
): z.ZodType<TimerRequest, z.ZodTypeDef, CustomTimerValues> {
  return z
    .object({ name: z.string(), duration: durationTextSchema })
    .transform((values, context) => {
      const name = unwrapField(readText(values.name, MAX_NAME_LENGTH), context, ['name']);
      const minutes = unwrapField(
        readMinutes(values.duration, STAGE_MINUTES_RANGE, formatter.decimalSeparator),
        context,
        ['duration'],
      );
      return { label: name || buildDefaultLabel(minutes, formatter), minutes };
    });
}

interface CustomTimerSheetProps {
  /** The sheet stays open with its input when this resolves to false. */
  onStart: (request: TimerRequest) => Promise<boolean>;
  onClose: () => void;
}

export function CustomTimerSheet({ onStart, onClose }: CustomTimerSheetProps): ReactNode {
  const formatter = useFormatter();
  const { control, handleSubmit, setFocus } = useForm<CustomTimerValues, unknown, TimerRequest>({
    defaultValues: { name: '', duration: { hours: '', minutes: '' } },
    resolver: standardSchemaResolver(createSchema(formatter)),
  });
  const submitForm = handleSubmit(async (request) => {
    if (await onStart(request)) onClose();
  });

  return (
    <Sheet title={t('timers.custom.title')} onClose={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('timers.custom.name')}
            placeholder={t('timers.custom.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('duration')}
          />
        )}
      />
      <View style={layout.tightStack}>
        <AppText variant="label" aria-hidden>
          {t('timers.custom.duration')}
        </AppText>
        <Controller
          control={control}
          name="duration"
          render={({ field, fieldState }) => (
            <DurationField
              ref={field.ref}
              label={t('timers.custom.duration')}
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </View>
      <Button icon={Play} label={t('timers.custom.start')} onPress={submitForm} />
    </Sheet>
  );
}
