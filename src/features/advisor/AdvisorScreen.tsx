import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listExchanges, type QuestionCursor } from '@/db/advisorMessages';
import { findBake } from '@/db/bakes';
import { ProGate } from '@/features/tier/gates';
import { t } from '@/i18n';
import type { AdvisorExchange } from '@/lib/advisor';
import { useDatabaseQuery, usePagedQuery, type PagedQuery } from '@/state/queries';
import { useServerAccess } from '@/state/serverAccess';
import { StackHeader } from '@/ui/Headers';
import { layout } from '@/ui/layout';
import { Page } from '@/ui/Page';
import { QueryPage } from '@/ui/QueryPage';
import { LoadErrorView, LoadingView } from '@/ui/StatusView';

import { AdvisorIntro } from './AdvisorIntro';
import { Composer } from './Composer';
import { ExchangeList } from './ExchangeList';
import { SuggestionChips } from './suggestions';
import { useQuestionDraft, useStoredDraftText } from './useQuestionDraft';
import { useReplyRequests } from './useReplyRequests';

const PAGE_SIZE = 15;

export function AdvisorScreen(): ReactNode {
  const draftQuery = useStoredDraftText();
  return (
    <ProGate feature="advisor">
      <QueryPage query={draftQuery} notFoundKind="page">
        {(draftText) => <AdvisorChat initialText={draftText} />}
      </QueryPage>
    </ProGate>
  );
}

function AdvisorChat({ initialText }: { initialText: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const { bakeId } = useLocalSearchParams<{ bakeId?: string }>();
  const [linkedBakeId, setLinkedBakeId] = useState(bakeId ?? null);
  const linkedBakeQuery = useDatabaseQuery(
    ['journal', 'bake', linkedBakeId],
    async (database) => (linkedBakeId === null ? null : findBake(database, linkedBakeId)),
    { keepsPreviousData: true },
  );
  const linkedBake = linkedBakeQuery.data ?? null;

  const listRef = useRef<FlatList<AdvisorExchange>>(null);
  const exchangesQuery = useExchanges();
  const { requestsByQuestionId, hasPendingRequest, requestReply } = useReplyRequests();
  const draft = useQuestionDraft(initialText, (question) => {
    requestReply(question);
    listRef.current?.scrollToOffset({ offset: 0 });
  });

  const serverAccess = useServerAccess();
  const canAsk = serverAccess === 'available' && !hasPendingRequest;
  const suggestionProps = { hasLinkedBake: linkedBake !== null, onSelect: draft.changeText };

  function renderBody(): ReactNode {
    if (exchangesQuery.isError) return <LoadErrorView onRetry={exchangesQuery.refetch} />;
    if (!exchangesQuery.data) return <LoadingView />;
    if (exchangesQuery.data.length === 0) return <AdvisorIntro {...suggestionProps} />;
    return (
      <ExchangeList
        ref={listRef}
        query={exchangesQuery}
        requestsByQuestionId={requestsByQuestionId}
        canRetry={canAsk}
        onRetry={requestReply}
        footer={canAsk && draft.text === '' ? <SuggestionChips {...suggestionProps} /> : null}
      />
    );
  }

  return (
    <Page>
      <StackHeader label={t('advisor.label')} title={t('advisor.title')} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, for which the composer already has padding.
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
      >
        {renderBody()}
        <Composer
          draft={draft}
          serverAccess={serverAccess}
          canAsk={canAsk}
          linkedBake={linkedBake}
          isLinkedBakeDeleted={
            linkedBakeId !== null && linkedBakeQuery.data === null && !linkedBakeQuery.isFetching
          }
          onLinkBake={setLinkedBakeId}
        />
      </KeyboardAvoidingView>
    </Page>
  );
}

function useExchanges(): PagedQuery<AdvisorExchange> {
  return usePagedQuery<AdvisorExchange, QuestionCursor>(
    ['advisor', 'exchanges'],
    async (database, cursor) => {
      const items = await listExchanges(database, cursor, PAGE_SIZE);
      return { items, nextCursor: items[PAGE_SIZE - 1]?.question ?? null };
    },
  );
}
