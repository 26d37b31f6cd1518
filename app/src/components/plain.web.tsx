// react-native-web gives each view hooks and a paint layer of its own. Without them a screen of rows is drawn much sooner.
import type {CSSProperties, ReactElement} from 'react';
import {StyleSheet, type TextProps, type ViewProps} from 'react-native';

type Words = Pick<TextProps, 'style' | 'children'>;

// In a browser, StyleSheet is also the function that turns styles into classes.
const resolve = StyleSheet as unknown as (
  styles: unknown[],
) => [string, CSSProperties | undefined];

function styled(...styles: unknown[]) {
  const [className, style] = resolve(styles);
  return {className, style};
}

export function PlainView({
  style,
  testID,
  ...rest
}: Pick<
  ViewProps,
  'style' | 'children' | 'testID' | 'aria-hidden'
>): ReactElement {
  return <div {...rest} {...styled(base.view, style)} data-testid={testID} />;
}

export function PlainText({style, children}: Words): ReactElement {
  return (
    <div dir="auto" {...styled(base.text, style)}>
      {children}
    </div>
  );
}

export function PlainSpan({style, children}: Words): ReactElement {
  return <span {...styled(style)}>{children}</span>;
}

const browserText = {
  whiteSpace: 'pre-wrap',
  overflowWrap: 'break-word',
  textAlign: 'start',
} as object;

const base = StyleSheet.create({
  view: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    boxSizing: 'border-box',
  },
  text: {fontFamily: 'System', ...browserText},
});
