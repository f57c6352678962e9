import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { listChanges, type BakeComparison, type SideRole } from '@/lib/compare';
import { useFormatter } from '@/state/appContext';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { useChangeAnnouncement } from '@/ui/useAnnouncement';

import { buildAnswerSentence } from './answerSentence';
import { describeChangeCount, describeRatingDelta } from './changeText';

interface AnswerCardProps {
  comparison: BakeComparison;
  targetRole: SideRole;
}

export function AnswerCard({ comparison, targetRole }: AnswerCardProps): ReactNode {
  const formatter = useFormatter();
  const isRatingUnexplained = listChanges(comparison).length === 0 && comparison.ratingDelta !== 0;
  const sentence = buildAnswerSentence(comparison, targetRole, formatter);
  useChangeAnnouncement(sentence);
  return (
    <Card tone="highlight" style={layout.tightStack}>
      <AppText variant="label" color="onHighlightVariant">
        {describeChangeCount(comparison)} · {describeRatingDelta(comparison.ratingDelta)}
      </AppText>
      <AppText variant="cardTitle" color="onHighlight">
        {sentence}
      </AppText>
      {isRatingUnexplained && (
        <AppText color="onHighlightVariant">{t('compare.sentence.noneHint')}</AppText>
      )}
    </Card>
  );
}
