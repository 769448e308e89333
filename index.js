// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {registerApp} from './src/registerApp';
import {createNativeServices} from './src/services/native/createNativeServices';

registerApp(createNativeServices());
