import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createApp } from './src/app/createApp';
import { createNativeServices } from './src/native/createNativeServices';

const App = createApp(createNativeServices());

AppRegistry.registerComponent(appName, () => App);
