import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useTheme } from '@app/theme';

interface CardSliceProps extends ViewProps {
  first: boolean;
  last: boolean;
}

/** One row of a long list, drawn so that its run of rows looks like a single card. */
const CardSlice = ({ first, last, style, ...rest }: CardSliceProps) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.card, borderColor: colors.line },
        first ? styles.first : styles.divided,
        last && styles.last,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  slice: { overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});

export default CardSlice;
