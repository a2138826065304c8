import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { useAccountGate } from '../contexts/AccountContext';
import { useTheme } from '../design-system';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

export function NavigationProvider({ children }: PropsWithChildren) {
  const { scheme, colors } = useTheme();
  const isMember = useAccountGate().status === 'member';
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={isMember ? linking : undefined}>
      {children}
    </NavigationContainer>
  );
}
