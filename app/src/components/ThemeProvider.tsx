import type {PropsWithChildren, ReactElement} from 'react';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {paperTheme} from 'theme/paperTheme';

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </SafeAreaProvider>
  );
}
