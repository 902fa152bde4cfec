import Config from 'react-native-config';
import { registerApp } from '@knotyard/app/registerApp';
import { phoneViews } from '@knotyard/app/src/components/phone/phoneViews';
import { createPhoneServices } from '@knotyard/app/src/services/phone/phoneServices';

const serverUrl = Config.SERVER_URL || 'http://localhost:4100';

registerApp({ services: createPhoneServices(serverUrl), views: phoneViews });
