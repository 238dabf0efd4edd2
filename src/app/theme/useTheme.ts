import { createContext, useContext } from 'react';
import {
  darkColors,
  darkGradients,
  lightColors,
  lightGradients,
  type Colors,
  type Gradients,
} from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  gradients: Gradients;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, gradients: lightGradients },
  dark: { scheme: 'dark', colors: darkColors, gradients: darkGradients },
};

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);
