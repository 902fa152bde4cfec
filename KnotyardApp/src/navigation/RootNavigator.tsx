import React from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { OverlayStackProvider } from '../components/overlayStack';
import { SignInSheet } from '../screens/me/SignInSheet';
import { LiveUpdates } from '../screens/notifications/LiveUpdates';
import { navigationThemes } from '../styles/libraryThemes';
import { useScheme } from '../styles/theme';
import { linking } from './linking';
import { PopoverHost } from './PopoverHost';
import { StackNavigator } from './StackNavigator';
import { Toasts } from './Toasts';

export const RootNavigator: React.FC = () => (
  <NavigationContainer
    linking={linking}
    theme={navigationThemes[useScheme()]}
    documentTitle={{ enabled: false }}>
    <OverlayStackProvider>
      <Toasts>
        <PopoverHost>
          <StackNavigator />
        </PopoverHost>
        <SignInSheet />
        <LiveUpdates />
      </Toasts>
    </OverlayStackProvider>
  </NavigationContainer>
);
