import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme} from 'theme/theme';
import {Avatar, type AvatarProps} from './Avatar';
import {Chip, type ChipProps} from './Chip';
import {Icon} from './Icon';
import {useScale} from './scale';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsWide} from './useIsWide';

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
  const {padding, gap, target, font} = useScale();
  const isWide = useIsWide();
  const mainStyle = [
    styles.main,
    {paddingHorizontal: padding, gap, minHeight: target},
  ];
  const badge = chip && 'label' in chip ? <Chip {...chip} /> : chip;
  const content = (
    <>
      {avatar && <Avatar {...avatar} />}
      <Stack gap={1.5} style={styles.body}>
        <View style={styles.lines}>
          <View style={styles.words}>
            <View style={styles.title}>
              {beforeTitle ? (
                <View style={[styles.firstLine, {height: font.body * 1.4}]}>
                  {beforeTitle}
                </View>
              ) : null}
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
          {!isWide && badge}
        </View>
        {children}
      </Stack>
      {isWide && badge ? <View style={styles.aside}>{badge}</View> : null}
      {onPress && !trailing && <Icon name="chevron-right" color="outline" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable testID={testID} onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View testID={testID} style={mainStyle}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.line,
    borderTopWidth: 1,
    // The first row's line then falls outside its card.
    marginTop: -1,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.space(3),
  },
  body: {flex: 1},
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space(3),
    rowGap: theme.space(1),
  },
  words: {flexGrow: 1, flexShrink: 1},
  aside: {maxWidth: '40%'},
  title: {flexDirection: 'row', gap: theme.space(2)},
  firstLine: {justifyContent: 'center'},
  shrinking: {flexShrink: 1},
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.space(2),
  },
});
