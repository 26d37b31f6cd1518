import {Spinner} from 'components/Spinner';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {theme} from 'theme/theme';

export function LoadingScreen({message}: {message?: string}): ReactElement {
  return (
    <Stack center style={styles.screen}>
      <Spinner size={48} />
      {message ? <Text color="muted">{message}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: theme.colors.ground},
});
