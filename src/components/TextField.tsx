import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { inputText, radius, spacing, useTheme } from '@app/theme';
import FieldError from './FieldError';
import Text from './Text';

// `maxLength` is left out because it interrupts a Japanese keyboard's conversion.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  ref?: Ref<TextInput>;
}

const TextField = ({ label, error, style, ...rest }: TextFieldProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="quietText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quietText}
        selectionColor={colors.primary}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.primary : colors.controlLine,
          },
          style,
        ]}
        {...rest}
      />
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
    ...inputText,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

export default TextField;
