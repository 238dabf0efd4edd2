import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { inputText, radius, spacing, TOUCH_TARGET, useTheme } from '@app/theme';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus'> {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

const SearchField = ({
  label,
  placeholder = label,
  ...rest
}: SearchFieldProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon glyph={Search} color="quietText" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={placeholder}
        placeholderTextColor={colors.quietText}
        selectionColor={colors.primary}
        style={[styles.input, { color: colors.text }]}
        {...rest}
      />
      {rest.value !== '' && (
        <IconButton
          icon={X}
          label={t('clearSearch')}
          onPress={() => rest.onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    ...inputText,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SearchField;
