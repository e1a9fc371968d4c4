import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import type { Settings } from '../../domain/settings';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const IsDarkContext = createContext(false);

/** Extends `DefaultTheme`, because importing `MD3DarkTheme` would bundle all of Paper. */
function createPaperTheme(isDark: boolean): typeof DefaultTheme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      primaryContainer: colors.accentContainer,
      onPrimaryContainer: colors.accentText,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.divider,
    },
  };
}

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  return (
    <IsDarkContext value={isDark}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </IsDarkContext>
  );
}

/** Renders `children` in the dark colours, whatever the setting. */
export function DarkAppearance({ children }: { children: ReactNode }): ReactNode {
  return <IsDarkContext value>{children}</IsDarkContext>;
}

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the styles once for each appearance, and returns a hook that selects the current ones. */
export function createStylesHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(LIGHT_COLORS);
  const darkStyles = createStyles(DARK_COLORS);
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
