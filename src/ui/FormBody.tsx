import type { ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardToolbar,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { layout } from './layout';
import { usePageContentStyle } from './Page';

// The toolbar's height, plus room for the error message below the focused field.
const FOCUSED_FIELD_CLEARANCE = 96;

/** A PageBody that scrolls the focused field above the keyboard. */
export function FormBody(
  props: KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
): ReactNode {
  const contentStyle = usePageContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, layout.stack]}
      {...props}
    />
  );
}

/** Previous, Next and Done above the keyboard, since the iOS number pad has no return key. */
export function FormToolbar(): ReactNode {
  return <KeyboardToolbar />;
}
