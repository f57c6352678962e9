import { use, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'react-native-paper';

import { borderWidths, DEFAULT_MAX_FONT_SCALE, radii, sizes, spacing, textStyles } from '@/theme';

import { AppText } from './AppText';
import { HasFormToolbarContext } from './FormBody';
import { layout } from './layout';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from './useColors';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The accessibility label, also shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Marks the field as invalid when the caller shows the message elsewhere. */
  isInvalid?: boolean;
  /** Draws the strong outline, as for a value that differs from its default. */
  isEmphasized?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  isEmphasized = false,
  leading,
  trailing,
  inputStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const { dark: isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isStrong = isFocused || isEmphasized || isInvalid;
  const borderWidth = isStrong ? borderWidths.thick : borderWidths.thin;

  function getBorderColor(): string {
    if (isInvalid) return colors.error;
    if (isFocused) return colors.onSurface;
    return isEmphasized && !isDark ? colors.outline : colors.fieldOutline;
  }

  return (
    <View style={[layout.tightStack, style]}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: getBorderColor(),
            borderWidth,
            paddingHorizontal: spacing.md - borderWidth,
          },
        ]}
      >
        {leading}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={errorMessage}
          placeholderTextColor={colors.onSurfaceVariant}
          // Android fills the selection with this exact colour. iOS lightens it, and tints the cursor.
          selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.primary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.onSurface },
            inputStyle,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

export function NumberField({
  unit,
  returnKeyType,
  ...fieldProps
}: TextFieldProps & { unit?: string }): ReactNode {
  // iOS shows a decimal pad's returnKeyType in a bar of its own, which would stack on FormToolbar.
  const isReturnKeyOmitted = use(HasFormToolbarContext) && Platform.OS === 'ios';
  return (
    <TextField
      inputMode="decimal"
      returnKeyType={isReturnKeyOmitted ? undefined : returnKeyType}
      selectTextOnFocus
      inputStyle={styles.numberInput}
      trailing={
        unit ? (
          <AppText variant="small" color="onSurfaceVariant" aria-hidden>
            {unit}
          </AppText>
        ) : null
      }
      {...fieldProps}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message, 'fieldError');
  if (!message) return null;
  return (
    <AppText role="alert" variant="smallStrong" color="error">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.field,
    borderRadius: radii.field,
  },
  // No lineHeight: it pushes the text of a single-line iOS field off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.button.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 76, paddingVertical: spacing.md, textAlignVertical: 'top' },
  numberInput: { fontFamily: textStyles.number.fontFamily, textAlign: 'right' },
});
