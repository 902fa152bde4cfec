// Redraws the native projects' icons, splash pictures and colours.
import { drawAndroid } from './android';
import { drawIos } from './ios';

await Promise.all([drawAndroid(), drawIos()]);
