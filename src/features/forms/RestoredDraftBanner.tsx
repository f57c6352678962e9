import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';

import { t } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

export function RestoredDraftBanner({ onStartOver }: { onStartOver: () => void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        icon={PencilLine}
        message={t('common.editor.draftRestored')}
        action={{ label: t('common.editor.startOver'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('common.editor.discardTitle')}
          message={t('common.editor.discardMessage')}
          actions={[{ label: t('common.editor.discard'), variant: 'danger', onPress: onStartOver }]}
          cancelLabel={t('common.editor.keepEditing')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
