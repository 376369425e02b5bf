import memoize from 'lodash/memoize';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightTheme} from './themes';
import type {Theme} from './themes';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of the current theme. They are created once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) =>
    StyleSheet.create(buildStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useTheme());
  };
}
