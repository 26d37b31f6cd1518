// For the parts of a row that only show something: they take no touch, focus or measuring.
import type {ComponentType} from 'react';
import {Text, View, type TextProps, type ViewProps} from 'react-native';

export const PlainView: ComponentType<
  Pick<ViewProps, 'style' | 'children' | 'testID' | 'aria-hidden'>
> = View;

export const PlainText: ComponentType<Pick<TextProps, 'style' | 'children'>> =
  Text;

/** Goes inside a text. */
export const PlainSpan = PlainText;
