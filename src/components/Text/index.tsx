import {Text as NativeText, type TextProps} from 'react-native';
import {
  maxFontScale,
  toneColors,
  typography,
  type TextVariant,
  type Tone,
} from 'theme';
import {styles} from './styles';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'default',
  isCentered = false,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        typography[variant],
        {color: toneColors[tone]},
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}
