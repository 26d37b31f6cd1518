import type {ReactElement} from 'react';
import {useAppSelector} from 'store/hooks';
import {selectMe} from 'store/session/selectors';
import {StatusEditor} from './StatusEditor';

export function MyStatusScreen(): ReactElement {
  return <StatusEditor person={useAppSelector(selectMe)} />;
}
