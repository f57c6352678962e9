import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { MAX_QUESTION_LENGTH } from '@/lib/advisor';
import type { Bake } from '@/lib/bake';
import { useFormatter } from '@/state/appContext';
import type { ServerAccess } from '@/state/serverAccess';
import { sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { PageFooter } from '@/ui/Page';
import { FieldError, TextField } from '@/ui/TextField';

import { LinkedBakeChip } from './LinkedBakeChip';
import type { QuestionDraft } from './useQuestionDraft';

// About four lines: a taller field would fill a small phone above its keyboard.
const MAX_INPUT_HEIGHT = 108;

interface ComposerProps {
  draft: QuestionDraft;
  serverAccess: ServerAccess;
  canAsk: boolean;
  linkedBake: Bake | null;
  isLinkedBakeDeleted: boolean;
  onLinkBake: (bakeId: string | null) => void;
}

export function Composer({ draft, linkedBake, ...props }: ComposerProps): ReactNode {
  const { formatCount } = useFormatter();
  const questionLength = draft.text.trim().length;
  const isTooLong = questionLength > MAX_QUESTION_LENGTH;
  const lengths = { used: formatCount(questionLength), max: formatCount(MAX_QUESTION_LENGTH) };

  return (
    <PageFooter>
      <ServerAccessBanner serverAccess={props.serverAccess} />
      {props.isLinkedBakeDeleted && <FieldError message={t('advisor.bake.notFound')} />}
      <LinkedBakeChip bake={linkedBake} onChange={props.onLinkBake} />
      <View style={styles.inputRow}>
        <TextField
          multiline
          label={t('advisor.composer.label')}
          isLabelHidden
          placeholder={t('advisor.composer.placeholder')}
          value={draft.text}
          onChangeText={draft.changeText}
          isInvalid={isTooLong}
          inputStyle={styles.input}
          style={layout.grow}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('advisor.composer.send')}
          isDisabled={!props.canAsk || draft.isSubmitting || questionLength === 0 || isTooLong}
          onPress={() => draft.submit(linkedBake?.id ?? null)}
          style={styles.sendButton}
        />
      </View>
      {isTooLong && <FieldError message={t('common.field.tooLong', lengths)} />}
      <View style={styles.captionRow}>
        <AppText variant="small" color="onSurfaceVariant" style={layout.grow}>
          {linkedBake ? t('advisor.composer.sentWithBake') : t('advisor.composer.sentAlone')}
        </AppText>
        <AppText
          variant="numberSmall"
          color={isTooLong ? 'error' : 'onSurfaceVariant'}
          accessibilityLabel={t('advisor.composer.lengthLabel', lengths)}
        >
          {t('advisor.composer.length', lengths)}
        </AppText>
      </View>
    </PageFooter>
  );
}

function ServerAccessBanner({ serverAccess }: { serverAccess: ServerAccess }): ReactNode {
  switch (serverAccess) {
    case 'available':
      return null;
    case 'offline':
      return <Banner tone="warning" icon={WifiOff} message={t('advisor.blocked.offline')} />;
    case 'unregistered':
      return <Banner tone="warning" message={t('advisor.blocked.unregistered')} />;
    case 'signedOut':
      return (
        <Banner
          tone="warning"
          message={t('advisor.blocked.signedOut')}
          action={{ label: t('advisor.blocked.restore'), onPress: () => router.push('/restore') }}
        />
      );
  }
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: { minHeight: sizes.touchTarget, maxHeight: MAX_INPUT_HEIGHT },
  sendButton: { width: sizes.field, height: sizes.field },
  captionRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
});
