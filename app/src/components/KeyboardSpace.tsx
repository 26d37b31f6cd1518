import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ComponentRef,
} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

/** Fills its parent, less what the keyboard covers. */
export function KeyboardSpace({children}: PropsWithChildren): ReactElement {
  const frame = useRef<ComponentRef<typeof View>>(null);
  // KeyboardAvoidingView takes itself to start at the top of the screen, even under a header.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
