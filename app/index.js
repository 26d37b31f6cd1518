// The polyfills come first: uuid and i18next look for them as they load.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';

AppRegistry.registerComponent(name, () => App);
