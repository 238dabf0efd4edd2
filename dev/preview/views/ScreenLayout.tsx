import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactElement } from 'react';

interface ScreenLayoutProps {
  children: ReactElement;
}

/** Hides a covered screen from the eye, the keyboard and screen readers, and keeps its layout. */
const ScreenLayout = ({ children }: ScreenLayoutProps) => {
  const isCovered = !useIsFocused();
  return (
    <div inert={isCovered} style={isCovered ? styles.covered : styles.shown}>
      {children}
    </div>
  );
};

const styles = {
  shown: { display: 'contents' },
  covered: { display: 'contents', visibility: 'hidden' },
} satisfies Record<string, CSSProperties>;

export default ScreenLayout;
