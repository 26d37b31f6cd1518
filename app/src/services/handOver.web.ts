import {Clipboard} from 'react-native';

export const handOverKind: 'share' | 'copy' = 'copy';

// Unlike navigator.clipboard, this works over plain HTTP.
export function handOver(link: string): void {
  Clipboard.setString(link);
}
