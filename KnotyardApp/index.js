import { registerApp } from './registerApp';
import { phoneViews } from './src/components/phone/phoneViews';
import { createPhoneServices } from './src/services/phone/phoneServices';

registerApp({ services: createPhoneServices(), views: phoneViews });
