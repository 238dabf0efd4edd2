import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import SegmentedControl from '@components/SegmentedControl';
import Text from '@components/Text';

type ChoiceRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>>;

const ChoiceRow = <Value,>(props: ChoiceRowProps<Value>) => (
  <View style={styles.row}>
    <Text variant="bodyStrong">{props.label}</Text>
    <SegmentedControl {...props} />
  </View>
);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
});

export default ChoiceRow;
