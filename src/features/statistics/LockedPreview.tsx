import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { t } from '@/i18n';
import { radii, sizes } from '@/theme';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { SectionHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { LockBadge } from '@/ui/LockBadge';
import { Row } from '@/ui/Row';
import { useColors } from '@/ui/useColors';

/** Fixed drawings on a 76 by 76 grid: the preview reads nothing from the journal. */
const PREVIEWS = [
  { name: 'rating', path: 'M14 56l12-16 11 7 12-19 13-8', strokeWidth: 5 },
  { name: 'months', path: 'M17 58V46M31 58V30M45 58V38M59 58V20', strokeWidth: 9 },
  { name: 'top', path: 'M18 23h40M18 38h29M18 53h17', strokeWidth: 9 },
] as const;

export function LockedPreview(): ReactNode {
  const colors = useColors();
  return (
    <>
      <SectionHeader title={t('statistics.locked.title')} trailing={<LockBadge />} />
      <RowCard>
        {PREVIEWS.map(({ name, path, strokeWidth }) => (
          <Row key={name}>
            <View style={[styles.drawing, { backgroundColor: colors.proContainer }]}>
              <Svg aria-hidden width="100%" height="100%" viewBox="0 0 76 76">
                <Path
                  d={path}
                  fill="none"
                  stroke={colors.pro}
                  strokeWidth={strokeWidth}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
            <View style={layout.grow}>
              <AppText variant="rowTitle">{t(`statistics.${name}.title`)}</AppText>
              <AppText color="onSurfaceVariant">{t(`statistics.locked.${name}`)}</AppText>
            </View>
          </Row>
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.field },
});
