import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {DatePickerContext} from './components/form';
import type {DatePickerComponent} from './components/form';
import {ToastProvider} from './components/overlay';
import {RootNavigator} from './navigation/RootNavigator';
import {ArchiveProvider} from './screens/startup/ArchiveProvider';
import {RenderErrorBoundary} from './screens/startup/RenderErrorBoundary';
import type {KeyValueStorage} from './storage/keyValueStorage';
import {darkTheme, lightTheme, ThemeContext} from './theme';

/** The platform dependencies, which the entry point provides. */
interface Props {
  storage: KeyValueStorage;
  DatePicker: DatePickerComponent;
}

export function App({storage, DatePicker}: Props): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ThemeContext value={theme}>
          <DatePickerContext value={DatePicker}>
            <ToastProvider>
              <ArchiveProvider storage={storage}>
                <RenderErrorBoundary>
                  <RootNavigator />
                </RenderErrorBoundary>
              </ArchiveProvider>
            </ToastProvider>
          </DatePickerContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
