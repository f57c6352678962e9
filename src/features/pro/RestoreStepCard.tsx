import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import type { IconSource } from '@/ui/Icon';
import { layout } from '@/ui/layout';

import { ProIconTile } from './ProIconTile';

interface RestoreStepCardProps {
  icon: IconSource;
  title: string;
  message: string;
  children: ReactNode;
}

export function RestoreStepCard(props: RestoreStepCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ProIconTile icon={props.icon} />
        <AppText role="heading" variant="cardTitle" style={layout.grow}>
          {props.title}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{props.message}</AppText>
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
