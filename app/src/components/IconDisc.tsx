import type {ReactElement} from 'react';
import {TONES, type Tone} from 'theme/theme';
import {Disc} from './Disc';
import {Icon, type IconName} from './Icon';
import {useScale} from './scale';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({name, tone = 'brand', size}: Props): ReactElement {
  const scale = useScale();
  const side = size ?? scale.avatar;
  return (
    <Disc size={side} color={TONES[tone].tint}>
      <Icon name={name} size={Math.round(side / 2)} color={TONES[tone].ink} />
    </Disc>
  );
}
