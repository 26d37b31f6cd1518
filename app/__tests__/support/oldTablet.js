import {randomBytes} from 'node:crypto';
import {NativeModules} from 'react-native';

// As on some tablets: no random values, no plural rules, and dates that throw.
delete global.crypto;
delete Intl.PluralRules;
Intl.DateTimeFormat = () => {
  throw new RangeError('Not supported');
};
NativeModules.RNGetRandomValues = {
  getRandomBase64: (length) => randomBytes(length).toString('base64'),
};
