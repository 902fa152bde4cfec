import { AppRegistry } from 'react-native';
import { registerApp } from '@knotyard/app/registerApp';
import { createBrowserServices } from './browserServices';
import { browserViews } from './browserViews';
import { withLocalPush } from './localPushGateway';

const settings = await fetch('/preview.json');
const { serverUrl }: { serverUrl: string } = await settings.json();

const name = registerApp({
  services: withLocalPush(createBrowserServices(serverUrl)),
  views: browserViews,
});
AppRegistry.runApplication(name, { rootTag: document.getElementById('phone') });
