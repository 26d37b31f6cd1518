import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {StateMessage} from './StateMessage';

type Props = PropsWithChildren<{title: string; message?: string}>;

export function SuccessPage({title, message, children}: Props): ReactElement {
  return (
    <View role="alert" style={styles.page}>
      <StateMessage
        icon="check-bold"
        tone="success"
        title={title}
        hint={message}>
        {children}
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center'},
});
