import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { JobSheetHost } from '../../components/jobs/JobSheetHost';
import { useTheme } from '../../components/ui/theme';
import { StackNavigator } from './StackNavigator';

export function NavigationRoot() {
  const { colors, scheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // Sheets render at their provider, so every context that they need must be above it.
  return (
    <NavigationContainer theme={navigationTheme}>
      <JobSheetHost>
        <StackNavigator />
      </JobSheetHost>
    </NavigationContainer>
  );
}
