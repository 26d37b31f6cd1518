import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {ImageProps, TextProps, ViewProps} from 'react-native';

type Basics = Pick<ViewProps, 'style' | 'children' | 'testID'>;

export type BoxProps = Basics &
  Pick<ViewProps, 'accessible' | 'role' | 'aria-hidden' | 'aria-label'>;

export type PressProps = Basics & {onPress: () => void};

export type WordsProps = Pick<
  TextProps,
  'style' | 'children' | 'testID' | 'aria-hidden'
>;

export type PictureProps = Pick<ImageProps, 'style' | 'testID'> & {uri: string};

export type GlyphProps = Pick<TextProps, 'style' | 'aria-hidden'> & {
  name: MaterialDesignIconsIconName;
};
