import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';

/** Keeps a form's fields above the keyboard. Edge-to-edge Android does not resize for it. */
const FormScroll = (props: ScrollViewProps) => (
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default FormScroll;
