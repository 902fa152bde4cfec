import React from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';

/** Registers the app under the name that the native projects start. */
export const registerApp = (
  props: React.ComponentProps<typeof App>,
): string => {
  const Knotyard: React.FC = () => <App {...props} />;
  return AppRegistry.registerComponent(name, () => Knotyard);
};
