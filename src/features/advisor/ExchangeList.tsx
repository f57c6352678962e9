import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { AdvisorExchange, AdvisorMessage } from '@/lib/advisor';
import { toCalendarDay } from '@/lib/calendar';
import { useFormatter, useServices } from '@/state/appContext';
import type { PagedQuery } from '@/state/queries';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';

import { QuestionBubble, ReplyBubble, ThinkingBubble } from './bubbles';
import { FailureNotice } from './FailureNotice';
import type { ReplyRequest } from './useReplyRequests';

interface ExchangeListProps {
  ref: Ref<FlatList<AdvisorExchange>>;
  query: PagedQuery<AdvisorExchange>;
  requestsByQuestionId: Map<string, ReplyRequest>;
  canRetry: boolean;
  onRetry: (question: AdvisorMessage) => void;
  /** Shown below the newest exchange, once it is answered. */
  footer: ReactElement | null;
}

/**
 * An inverted FlatList, which keeps the newest message in view as the keyboard opens and older
 * pages load. FlashList 2.0 cannot be inverted.
 */
export function ExchangeList({ ref, query, ...props }: ExchangeListProps): ReactNode {
  const exchanges = query.data ?? [];

  function renderAnswer({ question, replyText }: AdvisorExchange): ReactNode {
    if (replyText !== null) return <ReplyBubble text={replyText} />;
    const request = props.requestsByQuestionId.get(question.id);
    if (request?.isPending) return <ThinkingBubble />;
    return (
      <FailureNotice
        failure={request?.failure ?? null}
        canRetry={props.canRetry}
        onRetry={() => props.onRetry(question)}
      />
    );
  }

  function renderExchange(exchange: AdvisorExchange, index: number): ReactElement {
    const day = getExchangeDay(exchange);
    const olderExchange = exchanges[index + 1];
    const isFirstOfDay = !olderExchange || getExchangeDay(olderExchange) !== day;
    return (
      <View style={styles.exchange}>
        {isFirstOfDay && <DayLabel day={day} />}
        <QuestionBubble question={exchange.question} />
        {renderAnswer(exchange)}
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="advisor-history"
      inverted
      data={exchanges}
      keyExtractor={(exchange) => exchange.question.id}
      renderItem={({ item, index }) => renderExchange(item, index)}
      ListHeaderComponent={exchanges[0]?.replyText === null ? null : props.footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
    />
  );
}

function getExchangeDay(exchange: AdvisorExchange): string {
  return toCalendarDay(new Date(exchange.question.createdAt));
}

function DayLabel({ day }: { day: string }): ReactNode {
  const { formatDay } = useFormatter();
  const isToday = day === toCalendarDay(useServices().clock.getNow());
  return (
    <AppText variant="label" align="center">
      {isToday ? t('advisor.chat.today') : formatDay(day)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
});
