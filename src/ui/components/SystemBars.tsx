import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useIsDark } from '../theme/ThemeProvider';

/** Matches the status bar and Android's navigation bar to the theme. The last one mounted applies. */
export function SystemBars(): ReactNode {
  const contentStyle = useIsDark() ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
