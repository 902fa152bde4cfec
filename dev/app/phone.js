import Config from 'react-native-config';
import { registerApp } from '@knotyard/app/registerApp';
import { phoneViews } from '@knotyard/app/src/components/phone/phoneViews';
import { createPhoneServices } from '@knotyard/app/src/services/phone/phoneServices';
import { withLocalPush } from './localPushGateway';

const serverUrl = Config.SERVER_URL || 'http://127.0.0.1:4100';

registerApp({
  services: withLocalPush(createPhoneServices(serverUrl)),
  views: phoneViews,
});
