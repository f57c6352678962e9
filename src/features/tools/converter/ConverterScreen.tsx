import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';
import { ChipGroup } from '@/ui/Chip';
import { FormBody, FormToolbar } from '@/ui/FormBody';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Page } from '@/ui/Page';

import { MeasureConverter } from './MeasureConverter';
import { TemperatureConverter } from './TemperatureConverter';

const MODES = ['measure', 'temperature'] as const;

export function ConverterScreen(): ReactNode {
  const [mode, setMode] = useState<(typeof MODES)[number]>('measure');
  return (
    <Page>
      <StackHeader label={t('common.tabs.tools')} title={t('tools.hub.converter.title')} />
      <FormBody>
        <ChipGroup
          accessibilityLabel={t('tools.converter.modeLabel')}
          choices={MODES.map((value) => ({ value, label: t(`tools.converter.mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {/* Both stay mounted, so that each keeps its input across a switch. */}
        <View style={mode === 'measure' ? layout.stack : { display: 'none' }}>
          <MeasureConverter />
        </View>
        <View style={mode === 'temperature' ? layout.stack : { display: 'none' }}>
          <TemperatureConverter />
        </View>
      </FormBody>
      <FormToolbar />
    </Page>
  );
}
