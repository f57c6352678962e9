import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { layout } from './layout';

/** A title over its description, taking the free width of a Row. */
export function RowText({ title, description }: { title: string; description: string }): ReactNode {
  return (
    <View style={layout.grow}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="small" color="onSurfaceVariant">
        {description}
      </AppText>
    </View>
  );
}
