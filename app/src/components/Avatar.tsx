import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {theme} from 'theme/theme';
import {Disc} from './Disc';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {useScale} from './scale';
import {Text} from './Text';

export interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  /** Shown in place of a person. */
  icon?: IconName;
  size?: number;
}

function initials(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.pop() ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** The initials lie under the photo, so they show while it loads or if it cannot. */
export function Avatar({
  name,
  photoUrl,
  icon,
  size,
}: AvatarProps): ReactElement {
  const scale = useScale();
  const side = size ?? scale.avatar;
  if (icon) {
    return <IconDisc name={icon} size={side} />;
  }
  return (
    <Disc size={side} color="brandTint">
      <Text
        plain
        bold
        color="brandDeep"
        allowFontScaling={false}
        size={Math.round(side * 0.38)}>
        {initials(name)}
      </Text>
      {photoUrl ? (
        <Image
          key={photoUrl}
          source={{uri: photoUrl}}
          style={[StyleSheet.absoluteFill, styles.round]}
        />
      ) : null}
    </Disc>
  );
}

const styles = StyleSheet.create({round: {borderRadius: theme.radius.round}});
