import {Text} from 'components/Text';
import {countCharacters} from 'features/text/countCharacters';
import {useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {colors, maxFontScale} from 'theme';
import {styles} from './styles';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter of Unicode code points, as the server counts them. */
  maxCharacterCount?: number;
  variant?: 'text' | 'code';
};

export function TextField({
  label,
  hint,
  errorMessage,
  maxCharacterCount,
  variant = 'text',
  onFocus,
  onBlur,
  ...props
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value ?? '');
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {maxCharacterCount !== undefined && (
          <Text
            variant="caption"
            tone={characterCount > maxCharacterCount ? 'brand' : 'muted'}>
            {characterCount}/{maxCharacterCount}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brandText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[variant],
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...props}
      />
      {errorMessage ? (
        <Text role="alert" variant="caption" tone="brand">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
