import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

interface Props {
  value: string;
  size: number;
  label: string;
  testID?: string;
}

export function QrCode({value, size, label, testID}: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} testID={testID}>
      <QRCode value={value} size={size} quietZone={size / 10} />
    </View>
  );
}
