import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {Scale} from 'theme/scales';
import {fills} from 'theme/sheets';
import {theme} from 'theme/theme';
import {Avatar, type AvatarProps} from './Avatar';
import {Chip, type ChipProps} from './Chip';
import {Icon} from './Icon';
import {scaledStyles} from './scale';
import {Text} from './Text';

const INSET = theme.space(3);

/** Of a row with an avatar. */
export const leastRowHeight = ({avatar}: Scale): number => avatar + 2 * INSET;

interface Pointing {
  pressed: boolean;
  /** Only in a browser. */
  hovered?: boolean;
}

export interface ListRowProps {
  title: string;
  /** Shown in place of the plain title, such as a name with its matches marked. */
  titleContent?: ReactNode;
  beforeTitle?: ReactNode;
  avatar?: AvatarProps;
  detail?: ReactNode;
  accent?: string | null;
  chip?: ChipProps | ReactElement | null;
  /** Lies outside the tappable part, so it may hold buttons of its own. */
  trailing?: ReactNode;
  /** Under the text lines. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleContent,
  beforeTitle,
  avatar,
  detail,
  accent,
  chip,
  trailing,
  children,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const mainStyle = [styles.main, trailing ? styles.beside : styles.ruled];
  const content = (
    <>
      {avatar && <Avatar {...avatar} />}
      <View style={styles.lines}>
        <View style={styles.words}>
          <View style={styles.title}>
            {beforeTitle}
            <Text bold style={styles.shrinking}>
              {titleContent ?? title}
            </Text>
          </View>
          {detail ? (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          ) : null}
          {accent ? (
            <Text variant="detail" color="brandDeep">
              {accent}
            </Text>
          ) : null}
        </View>
        {chip && 'label' in chip ? <Chip {...chip} /> : chip}
        {children ? <View style={styles.below}>{children}</View> : null}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" color="outline" />}
    </>
  );
  const main = onPress ? (
    // Shaded, not rippled: a ripple costs too much to draw for each row on each keystroke.
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      style={({pressed, hovered}: Pointing) => [
        mainStyle,
        hovered && fills.ground,
        pressed && fills.line,
      ]}>
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={mainStyle}>
      {content}
    </View>
  );
  return trailing ? (
    <View style={[styles.row, styles.ruled]}>
      {main}
      <View style={[styles.row, styles.trailing]}>{trailing}</View>
    </View>
  ) : (
    main
  );
}

const useStyles = scaledStyles(({padding, gap, target}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  ruled: {
    borderColor: theme.colors.line,
    borderTopWidth: 1,
    // The first row's line then falls outside its card.
    marginTop: -1,
  },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap,
    minHeight: target,
    paddingHorizontal: padding,
    paddingVertical: INSET,
  },
  beside: {flex: 1},
  // The chip goes under words that need its room.
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space(3),
    rowGap: theme.space(1),
  },
  words: {flexGrow: 1, flexShrink: 1},
  title: {flexDirection: 'row', gap: theme.space(2)},
  shrinking: {flexShrink: 1},
  below: {width: '100%', gap: theme.space(1.5)},
  trailing: {paddingRight: theme.space(2)},
}));
