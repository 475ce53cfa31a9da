import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/services/services';
import { containsHanCharacter } from '@/text/han';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, PAGE_COLUMN, RADIUS, SHADOW } from '@/theme/tokens';
import { createTextStyle, FONT_FAMILY } from '@/theme/typography';

interface QueryFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  onSubmit?(): void;
  isPadOpen: boolean;
  onPadOpenChange(isOpen: boolean): void;
  /** Replaces the search icon. */
  leading?: ReactNode;
}

/** The pill field of Search and Hunt. Its keyboard and the handwriting pad replace one another. */
export function QueryField(props: QueryFieldProps) {
  const { label, placeholder, value, onChangeText, onSubmit, isPadOpen, onPadOpenChange, leading } = props;
  const styles = useStyles();
  const { t } = useLingui();
  const { colors, scheme, textScales } = useTheme();
  const { isDesktop } = useServices();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    if (!isPadOpen) inputRef.current?.focus();
  }

  function togglePad() {
    inputRef.current?.blur();
    onPadOpenChange(!isPadOpen);
  }

  return (
    <View style={styles.container}>
      <View style={styles.pill}>
        <View style={styles.leading}>{leading ?? <Icon name="search" />}</View>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit?.()}
          onFocus={() => onPadOpenChange(false)}
          enterKeyHint="search"
          // autoCorrect stays on: without it, some Android keyboards offer no Chinese candidates.
          autoCapitalize="none"
          autoComplete="off"
          spellCheck={false}
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          style={[
            { fontSize: createTextStyle('body', textScales, 17).fontSize },
            styles.input,
            containsHanCharacter(value) && styles.chineseInput,
          ]}
        />
        {value !== '' && (
          <IconButton icon="close" label={t`Clear text`} color="textSecondary" onPress={clearText} />
        )}
        {!isDesktop && (
          <IconButton
            icon="draw"
            label={t`Handwriting`}
            color="accent"
            background={isPadOpen ? 'accentContainer' : undefined}
            isSelected={isPadOpen}
            onPress={togglePad}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { ...PAGE_COLUMN, paddingTop: 12, paddingBottom: 6 },
  pill: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  leading: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 2,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    includeFontPadding: false,
    fontFamily: FONT_FAMILY.sans,
    color: colors.text,
  },
  chineseInput: { fontFamily: FONT_FAMILY.han },
}));
