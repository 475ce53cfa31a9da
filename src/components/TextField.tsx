import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, type ComponentRef } from 'react';
import { View, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';
import { createTextStyle } from '@/theme/typography';

import { AppText } from './AppText';
import { SheetSettledContext } from './Sheet';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter. Longer text is kept and marked, never cut; the caller refuses to save it. */
  lengthLimit?: number;
  errorMessage?: string;
}

/** A labelled input inside a `Sheet`, which rises above the keyboard while the input has focus. */
export function TextField({ label, lengthLimit, errorMessage, autoFocus, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme, textScales } = useTheme();
  const isSheetSettled = useContext(SheetSettledContext);
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const length = Array.from(inputProps.value).length;

  // A keyboard that opens during the sheet's own animation leaves the sheet at the wrong height.
  useEffect(() => {
    if (autoFocus && isSheetSettled) inputRef.current?.focus();
  }, [autoFocus, isSheetSettled]);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <BottomSheetTextInput
        ref={inputRef}
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...inputProps}
        style={[
          createTextStyle('body', textScales),
          styles.input,
          inputProps.multiline && styles.multilineInput,
          errorMessage !== undefined && styles.invalidInput,
        ]}
      />
      <View style={styles.footer}>
        <AppText variant="caption" color="error" aria-live="polite" style={styles.error}>
          {errorMessage}
        </AppText>
        {lengthLimit !== undefined && (
          <AppText variant="caption" color={length > lengthLimit ? 'error' : 'textSecondary'}>
            {`${length} / ${lengthLimit}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    outlineWidth: 0,
    backgroundColor: colors.background,
    color: colors.text,
  },
  multilineInput: { height: 140, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.error },
  footer: { flexDirection: 'row', gap: 12 },
  error: { flex: 1 },
}));
