import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Database } from '@/db/database';
import { t } from '@/i18n';
import { useDatabaseMutation } from '@/state/queries';
import { Banner } from '@/ui/Banner';
import { IconButton } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { layout } from '@/ui/layout';
import { PageControls } from '@/ui/Page';

interface UnsavedDraftBannerProps {
  message: string;
  onContinue: () => void;
  discardDraft: (database: Database) => Promise<void>;
}

/** Offers a draft above a list. It can be discarded here because the free limit blocks its editor. */
export function UnsavedDraftBanner(props: UnsavedDraftBannerProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDatabaseMutation('journal', props.discardDraft);

  function confirmDiscard(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <PageControls>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Banner
            tone="warning"
            icon={PencilLine}
            message={props.message}
            action={{ label: t('common.draft.continue'), onPress: props.onContinue }}
          />
        </View>
        <IconButton
          icon={Trash}
          label={t('common.draft.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('common.draft.discardTitle')}
          message={t('common.draft.discardMessage', { description: props.message })}
          actions={[
            { label: t('common.editor.discard'), variant: 'danger', onPress: confirmDiscard },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </PageControls>
  );
}
