import './noEval';
import './spaceKey';
import {AppRegistry, type RootTag} from 'react-native';
import {App} from '../src/App';

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', {
  // In a browser the root is an element, not the phones' number.
  rootTag: document.getElementById('root') as unknown as RootTag,
  initialProps: {},
});
