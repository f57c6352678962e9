import ChefHat from 'lucide-react-native/icons/chef-hat';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { t } from '@/i18n';
import type { AdvisorMessage } from '@/lib/advisor';
import { useFormatter } from '@/state/appContext';
import { useBake } from '@/state/journal';
import { radii, sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/useColors';

import { formatBakeLabel } from './bakeLabel';

const CAPTION_ICON_SIZE = 14;

export function QuestionBubble({ question }: { question: AdvisorMessage }): ReactNode {
  const { text, bakeId } = question;
  return (
    <Card style={[styles.bubble, styles.question, { backgroundColor: useColors().proContainer }]}>
      {bakeId !== null && <LinkedBakeCaption bakeId={bakeId} />}
      <AppText selectable accessibilityLabel={t('advisor.chat.question', { text })}>
        {text}
      </AppText>
    </Card>
  );
}

export function ReplyBubble({ text }: { text: string }): ReactNode {
  return (
    <Card style={[styles.bubble, styles.reply]}>
      <View aria-hidden style={styles.caption}>
        <Icon source={ChefHat} color="pro" size={CAPTION_ICON_SIZE} />
        <AppText variant="label" color="pro">
          {t('advisor.title')}
        </AppText>
      </View>
      <AppText selectable accessibilityLabel={t('advisor.chat.reply', { text })}>
        {text}
      </AppText>
    </Card>
  );
}

export function ThinkingBubble(): ReactNode {
  return (
    <Card style={[styles.bubble, styles.reply, layout.row]}>
      <ActivityIndicator aria-hidden size={sizes.icon} color={useColors().pro} />
      <AppText role="status" color="onSurfaceVariant" style={layout.shrink}>
        {t('advisor.chat.thinking')}
      </AppText>
    </Card>
  );
}

function LinkedBakeCaption({ bakeId }: { bakeId: string }): ReactNode {
  const formatter = useFormatter();
  const bake = useBake(bakeId).data;
  if (bake === undefined) return null;
  return (
    <View style={styles.caption}>
      <Icon source={Link} color="pro" size={CAPTION_ICON_SIZE} />
      <AppText variant="smallStrong" color="pro" style={layout.shrink}>
        {bake ? formatBakeLabel(bake, formatter) : t('advisor.bake.deleted')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radii.card },
  question: { alignSelf: 'flex-end', maxWidth: '86%', borderBottomRightRadius: spacing.xs },
  reply: { alignSelf: 'flex-start', maxWidth: '94%', borderBottomLeftRadius: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
