import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { describeSetupChanges } from '@/features/compare/changeText';
import { t } from '@/i18n';
import { createUnmodifiedSetup } from '@/lib/bake';
import type { Formatter } from '@/lib/format';
import { parseHoursAndMinutes, type DurationText } from '@/lib/quantity';
import type { RecipeSnapshot } from '@/lib/recipe';
import { useFormatter } from '@/state/appContext';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { ActionRow } from '@/ui/Row';

import type { BakeFormControl } from './bakeFormValues';
import { StageField } from './measurementFields';

/** Returns "Proof +30 min", "2 changed", or null when every stage has the recipe's minutes. */
function summarizeStageChanges(
  snapshot: RecipeSnapshot,
  durations: DurationText[],
  formatter: Formatter,
): string | null {
  const changes = snapshot.stages.flatMap((stage, index): [string, number][] => {
    const duration = durations[index];
    const minutes = duration ? parseHoursAndMinutes(duration, formatter.decimalSeparator) : null;
    return minutes === null || minutes === stage.minutes ? [] : [[stage.id, minutes]];
  });
  if (changes.length === 0) return null;
  if (changes.length > 1) return t('bakes.editor.changedStageCount', { count: changes.length });
  const actualStageMinutes = Object.fromEntries(changes);
  return describeSetupChanges(
    { ...createUnmodifiedSetup(snapshot), actualStageMinutes },
    formatter,
  );
}

interface StageTimesProps {
  control: BakeFormControl;
  snapshot: RecipeSnapshot;
  isPastSnapshot: boolean;
}

/** Collapsed by default, since most bakes keep the recipe's times. */
export function StageTimes({ control, snapshot, isPastSnapshot }: StageTimesProps): ReactNode {
  const durations = useWatch({ control, name: 'durations' });
  const { errors } = useFormState({ control, name: 'durations' });
  const summary = summarizeStageChanges(snapshot, durations, useFormatter());
  const [isExpanded, setIsExpanded] = useState(false);
  if (errors.durations && !isExpanded) setIsExpanded(true);

  return (
    <>
      <ActionRow
        title={t('bakes.editor.stageTimes')}
        description={isExpanded ? t('bakes.editor.stageHint') : undefined}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <View style={[layout.row, styles.trailing]}>
            {!isExpanded && summary !== null && (
              <View style={layout.shrink}>
                <Badge label={summary} />
              </View>
            )}
            <Icon source={isExpanded ? ChevronUp : ChevronDown} />
          </View>
        }
      />
      {isExpanded &&
        snapshot.stages.map((stage, index) => (
          <Fragment key={stage.id}>
            <Divider bold />
            <StageField
              control={control}
              isPastSnapshot={isPastSnapshot}
              stage={stage}
              index={index}
            />
          </Fragment>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: '62%' } });
