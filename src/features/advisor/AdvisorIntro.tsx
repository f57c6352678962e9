import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { AppText } from '@/ui/AppText';
import { Card, RowCard } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { PageBody } from '@/ui/Page';
import { ActionRow } from '@/ui/Row';

import { listSuggestions, type SuggestionProps } from './suggestions';

/** The body of the chat before the first question. */
export function AdvisorIntro({ hasLinkedBake, onSelect }: SuggestionProps): ReactNode {
  return (
    <PageBody keyboardDismissMode="on-drag">
      <Card tone="pro" style={layout.tightStack}>
        <AppText variant="label" color="onPro">
          {t('advisor.intro.label')}
        </AppText>
        <AppText variant="heading" color="onPro">
          {hasLinkedBake ? t('advisor.intro.linkedTitle') : t('advisor.intro.title')}
        </AppText>
        <AppText color="onPro">
          {hasLinkedBake ? t('advisor.intro.linkedMessage') : t('advisor.intro.message')}
        </AppText>
      </Card>
      <AppText role="heading" variant="label">
        {t('advisor.suggestions.title')}
      </AppText>
      <RowCard>
        {listSuggestions(hasLinkedBake).map((suggestion) => (
          <ActionRow
            key={suggestion}
            icon={MessageCircle}
            title={suggestion}
            trailing={null}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </RowCard>
    </PageBody>
  );
}
