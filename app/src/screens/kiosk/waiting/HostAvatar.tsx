import {Avatar} from 'components/Avatar';
import type {ReactElement} from 'react';
import {absoluteUrl} from 'services/server';
import type {Host} from 'store/visit/slice';

interface Props {
  /** `null` is reception. */
  host: Host | null;
  size: number;
}

export function HostAvatar({host, size}: Props): ReactElement {
  return host ? (
    <Avatar
      name={host.name}
      photoUrl={absoluteUrl(host.photoUrl)}
      size={size}
    />
  ) : (
    <Avatar name="" icon="room-service-outline" size={size} />
  );
}
