import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { layout } from './layout';
import { goBack } from './navigation';

interface HeaderProps {
  /** The small uppercase line above the title. */
  label?: string;
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ label, title, trailing }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <TitleBlock label={label} title={title} variant="title" />
      {trailing}
    </View>
  );
}

/** `isDismissal` shows Close in place of Back, for an editor or an offer. */
export function StackHeader(props: HeaderProps & { isDismissal?: boolean }): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={props.isDismissal ? X : ChevronLeft}
        label={props.isDismissal ? t('common.close') : t('common.back')}
        onPress={goBack}
      />
      <TitleBlock label={props.label} title={props.title} variant="heading" />
      {props.trailing}
    </View>
  );
}

export function SectionHeader({ title, trailing }: Omit<HeaderProps, 'label'>): ReactNode {
  return (
    <View style={[layout.wrappingRow, styles.section]}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

function TitleBlock({ label, title, variant }: HeaderProps & { variant: TextVariant }): ReactNode {
  return (
    <View style={layout.grow}>
      {label !== undefined && (
        <AppText variant="label" numberOfLines={2}>
          {label}
        </AppText>
      )}
      <AppText role="heading" variant={variant} numberOfLines={2}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.md,
  },
  section: { justifyContent: 'space-between', marginTop: spacing.xs },
});
