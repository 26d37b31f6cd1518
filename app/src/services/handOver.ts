import {Share} from 'react-native';

/** How a link leaves the app on this platform. */
export const handOverKind: 'share' | 'copy' = 'share';

export function handOver(link: string): void {
  void Share.share({message: link});
}
