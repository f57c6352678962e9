import { useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { t } from '@/i18n';
import { showNotice } from '@/state/notice';

const useOpenEditorStore = create<{ routeKey: string | null }>(() => ({ routeKey: null }));

/** Also true while another screen covers the editor. */
export function useIsEditorOpen(): boolean {
  return useOpenEditorStore(({ routeKey }) => routeKey !== null);
}

/**
 * Registers the calling screen as the open editor and returns true. When there already is one, as
 * after a link, closes the screen and returns false: the hidden editor would block the navigation
 * that follows a save.
 */
export function useIsOnlyEditor(): boolean {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  // "Start over" mounts a new form on the route that is already registered.
  const [isOnlyEditor] = useState(
    () => (useOpenEditorStore.getState().routeKey ?? routeKey) === routeKey,
  );

  useEffect(() => {
    if (!isOnlyEditor) {
      showNotice({ message: t('common.editor.alreadyOpen') });
      navigation.goBack();
      return undefined;
    }
    useOpenEditorStore.setState({ routeKey });
    return () => useOpenEditorStore.setState({ routeKey: null });
  }, [isOnlyEditor, navigation, routeKey]);

  return isOnlyEditor;
}
