import {markMatches} from '@reception/core/directory/marks';
import type {Reading} from '@reception/core/directory/query';
import type {ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';
import {theme} from 'theme/theme';

interface Props {
  text: string;
  readings: Reading[];
}

/** Goes inside a text, whose size and weight it takes. */
export function MarkedText({text, readings}: Props): ReactNode {
  return markMatches(text, readings).map((part, at) =>
    part.matched ? (
      <Text key={at} style={styles.matched}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

const styles = StyleSheet.create({
  matched: {
    color: theme.colors.brandDeep,
    backgroundColor: theme.colors.brandTint,
  },
});
