import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MapViewProps } from './mapView';

/** Runs diagonally, from the top left to the bottom right. */
export interface GradientProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface AppleButtonProps {
  onPress: () => void;
}

/** What only the host can draw. */
export interface Views {
  Gradient: ComponentType<GradientProps>;
  /** Null in a build that has no map token. */
  MapView: ComponentType<MapViewProps> | null;
  /** Apple's own artwork, which its review asks for on iOS. */
  AppleButton?: ComponentType<AppleButtonProps>;
  /** How the host pushes a screen, where the platform's way will not do. */
  stackOptions?: NativeStackNavigationOptions;
  /** Wraps each screen, for a host that must itself hide the covered ones. */
  screenLayout?: (props: { children: ReactElement }) => ReactElement;
}
