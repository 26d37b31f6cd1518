import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Scale} from 'theme/scales';
import {theme} from 'theme/theme';
import {Avatar, type AvatarProps} from './Avatar';
import {Chip, type ChipProps} from './Chip';
import {Icon} from './Icon';
import {PlainButton, PlainView} from './plain';
import {scaledStyles, useIsKiosk} from './scale';
import {Text} from './Text';

const INSET = theme.space(3);
/** On a narrower page, a chip goes under the name. */
const ROOM_FOR_CHIP = 640;

/** Of a row with an avatar. */
export const leastRowHeight = ({avatar}: Scale): number => avatar + 2 * INSET;

export interface ListRowProps {
  title: string;
  /** Shown in place of the plain title, such as a name with its matches marked. */
  heading?: ReactNode;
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

function useHasRoomAside(): boolean {
  const drawer = useIsKiosk() ? 0 : theme.drawerWidth;
  return useWindowDimensions().width - drawer >= ROOM_FOR_CHIP;
}

export function ListRow({
  title,
  heading,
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
  const mainStyle = [styles.main, trailing ? styles.fill : styles.ruled];
  const hasRoomAside = useHasRoomAside();
  const place = hasRoomAside ? styles.aside : styles.under;
  const badge =
    chip &&
    ('label' in chip ? (
      <Chip {...chip} style={place} />
    ) : (
      <PlainView style={place}>{chip}</PlainView>
    ));
  const content = (
    <>
      {avatar && <Avatar {...avatar} />}
      <PlainView style={styles.fill}>
        {heading ?? (
          <Text plain bold>
            {title}
          </Text>
        )}
        {detail ? (
          <Text plain variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        {hasRoomAside ? null : badge}
        {accent ? (
          <Text plain variant="detail" color="brandDeep">
            {accent}
          </Text>
        ) : null}
        {children ? (
          <PlainView style={styles.more}>{children}</PlainView>
        ) : null}
      </PlainView>
      {hasRoomAside ? badge : null}
      {onPress && !trailing && <Icon name="chevron-right" color="outline" />}
    </>
  );
  const main = onPress ? (
    <PlainButton testID={testID} onPress={onPress} style={mainStyle}>
      {content}
    </PlainButton>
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
  fill: {flex: 1},
  aside: {maxWidth: '40%'},
  under: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: theme.space(1),
  },
  more: {marginTop: theme.space(1.5), gap: theme.space(1.5)},
  trailing: {paddingRight: theme.space(2)},
}));
