import { StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET, useTheme } from '@app/theme';
import Text from './Text';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.track },
              isChosen && { backgroundColor: colors.thumb },
            ]}
          >
            <Text
              centered
              variant="captionStrong"
              color={isChosen ? 'primary' : 'quietText'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.sheet },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderWidth: 3,
    borderRadius: radius.sheet,
  },
});

export default SegmentedControl;
