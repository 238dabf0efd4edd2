import { drawForAndroid } from './icons/android.ts';
import { drawForIos } from './icons/ios.ts';

drawForAndroid().then(drawForIos);
