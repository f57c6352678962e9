import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { useFormatter } from '@/state/appContext';
import { radii, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useColors } from '@/ui/useColors';

import type { AdvisorFailure } from './advisorFailure';

const MIN_MESSAGE_WIDTH = 190;

interface FailureNoticeProps {
  /** Null for a question that was asked before the app last started. */
  failure: AdvisorFailure | null;
  canRetry: boolean;
  onRetry: () => void;
}

/** Replaces the reply to an unanswered question. */
export function FailureNotice({ failure, canRetry, onRetry }: FailureNoticeProps): ReactNode {
  const colors = useColors();
  const { formatTimeOfDay } = useFormatter();
  const isLimit = failure?.reason === 'limit';
  const backgroundColor = isLimit ? colors.highlightContainer : colors.errorContainer;
  const message = t(`advisor.failure.${failure?.reason ?? 'interrupted'}`);
  useAnnouncement(failure ? message : undefined);
  return (
    <View style={[layout.wrappingRow, styles.notice, { backgroundColor }]}>
      <View style={[layout.row, styles.message]}>
        <Icon source={isLimit ? Hourglass : CircleAlert} color={isLimit ? 'onSurface' : 'error'} />
        <View style={layout.grow}>
          <AppText role="alert" variant="bodyStrong">
            {message}
          </AppText>
          {failure?.resetsAt !== undefined && (
            <AppText variant="small">
              {t('advisor.failure.limitReset', { time: formatTimeOfDay(failure.resetsAt) })}
            </AppText>
          )}
        </View>
      </View>
      <Button
        variant="text"
        icon={RotateCw}
        label={t('advisor.chat.retry')}
        isDisabled={!canRetry}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
  },
  // On a narrow screen, Retry wraps below the message.
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    paddingVertical: spacing.md,
  },
});
