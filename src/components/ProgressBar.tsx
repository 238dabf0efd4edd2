import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '@app/theme';

interface ProgressBarProps {
  /** Spoken, not shown. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

const ProgressBar = ({ label, progress }: ProgressBarProps) => {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 6, borderRadius: radius.pill },
});

export default ProgressBar;
