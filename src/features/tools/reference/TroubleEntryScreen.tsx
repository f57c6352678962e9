import { Redirect, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';

import { TROUBLE_ENTRIES } from '@/data/troubleshooting';
import { buildUpgradeHref } from '@/features/tier/upgradeRoute';
import { t } from '@/i18n';
import { useIsPro } from '@/state/entitlement';
import type { ColorName } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card, RowCard } from '@/ui/Card';
import { SectionHeader, StackHeader } from '@/ui/Headers';
import { Icon, type IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Page, PageBody } from '@/ui/Page';
import { NotFoundPage } from '@/ui/QueryPage';
import { Row } from '@/ui/Row';

export function TroubleEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isPro = useIsPro();
  const entry = TROUBLE_ENTRIES.find((candidate) => candidate.id === id);
  if (!entry) return <NotFoundPage />;
  if (!entry.free && !isPro) {
    return <Redirect href={buildUpgradeHref('troubleshooting', `/troubleshooting/${entry.id}`)} />;
  }

  return (
    <Page>
      <StackHeader label={t(`common.category.${entry.category}`)} title={entry.title} />
      <PageBody>
        <Card tone="highlight" style={layout.tightStack}>
          <AppText variant="label" color="onHighlightVariant">
            {t('tools.troubleshooting.symptoms')}
          </AppText>
          <AppText variant="cardTitle" color="onHighlight">
            {entry.symptoms}
          </AppText>
        </Card>
        <SectionHeader title={t('tools.troubleshooting.causes')} />
        <IconList texts={entry.causes} icon={CircleQuestionMark} color="onSurfaceVariant" />
        <SectionHeader title={t('tools.troubleshooting.fixes')} />
        <IconList texts={entry.fixes} icon={Check} color="success" />
      </PageBody>
    </Page>
  );
}

function IconList(props: { texts: string[]; icon: IconSource; color: ColorName }): ReactNode {
  return (
    <RowCard>
      {props.texts.map((text) => (
        <Row key={text}>
          <Icon source={props.icon} color={props.color} />
          <AppText style={layout.grow}>{text}</AppText>
        </Row>
      ))}
    </RowCard>
  );
}
