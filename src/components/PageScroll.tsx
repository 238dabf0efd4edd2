import { useState, type ComponentType } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Gradient from './Gradient';

interface PageScrollProps extends Omit<ScrollViewProps, 'onScroll'> {
  scroller?: ComponentType<ScrollViewProps>;
}

/** Scrolls a page together with its header, and keeps the white status bar readable. */
const PageScroll = ({
  scroller: Scroller = ScrollView,
  ...rest
}: PageScrollProps) => {
  const { top } = useSafeAreaInsets();
  const [isAtTop, setAtTop] = useState(true);
  return (
    <>
      <Scroller
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setAtTop(nativeEvent.contentOffset.y <= 0)
        }
        {...rest}
      />
      {!isAtTop && (
        <Gradient tone="header" style={[styles.shade, { height: top }]} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, left: 0, right: 0 },
});

export default PageScroll;
