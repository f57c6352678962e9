import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { spacing } from '@/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      isEmphasized
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon source={Search} color="onSurfaceVariant" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="quiet"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={{ marginRight: -spacing.sm }}
          />
        )
      }
    />
  );
}
