import type { ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardToolbar,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { layout } from './layout';
import { usePageContentStyle } from './Page';

/** The height that FormToolbar takes above the keyboard, with the gap that it leaves on iOS 26. */
export const FORM_TOOLBAR_CLEARANCE = 53;

// Leaves room for a notice above the toolbar, and for the error message below the focused field.
const FOCUSED_FIELD_CLEARANCE = FORM_TOOLBAR_CLEARANCE + 92;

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
