import { Children, memo, useContext } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fontFor,
  maxTextScale,
  typography,
  useTheme,
  type ColorRole,
  type TextVariant,
} from '@app/theme';
import { TextScaleLimit } from './TightSpace';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

const Text = ({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: TextProps) => {
  const { colors } = useTheme();
  const scaleLimit =
    useContext(TextScaleLimit) ?? maxTextScale(typography[variant].fontSize);
  const fontFamily = fontFor(Children.toArray(rest.children).join(''), variant);
  return (
    <NativeText
      maxFontSizeMultiplier={scaleLimit}
      style={[
        styles.text,
        typography[variant],
        { fontFamily, color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});

export default memo(Text);
