import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const TextScaleLimit = createContext<number | undefined>(undefined);

/** Text in here grows only a little, so that fixed bars leave large text room to be read. */
const TightSpace = (props: ViewProps) => (
  <TextScaleLimit value={1.2}>
    <View testID="tight-space" {...props} />
  </TextScaleLimit>
);

export default TightSpace;
