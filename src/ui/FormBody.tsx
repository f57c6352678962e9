import { createContext, type ReactNode, type Ref } from 'react';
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

/** True inside a FormBody. A Sheet's Portal resets it. */
export const HasFormToolbarContext = createContext(false);

/** A PageBody that scrolls the focused field above the keyboard. Render a FormToolbar with it. */
export function FormBody(
  props: KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
): ReactNode {
  const contentStyle = usePageContentStyle();
  return (
    <HasFormToolbarContext value>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, layout.stack]}
        {...props}
      />
    </HasFormToolbarContext>
  );
}

/** Previous, Next and Done above the keyboard, since the iOS number pad has no return key. */
export function FormToolbar(): ReactNode {
  return <KeyboardToolbar />;
}
