import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardSpace} from 'components/KeyboardSpace';
import {useScale} from 'components/scale';
import {Stack} from 'components/Stack';
import {usePageColumn} from 'components/usePageColumn';
import {usePullToRefresh} from 'components/usePullToRefresh';
import {theme} from 'theme/theme';

export interface PageProps {
  children: ReactNode;
  /** The main button, which stays at the foot. */
  footer?: ReactNode;
  /** Turn it off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function Page({
  children,
  footer,
  scroll = true,
  onRefresh,
  refreshing = false,
}: PageProps): ReactElement {
  const {gap} = useScale();
  const column = usePageColumn();
  const {bottom, left, right} = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh, refreshing);
  return (
    <KeyboardSpace>
      <View
        style={[
          styles.fill,
          {paddingLeft: left, paddingRight: right},
          !footer && {paddingBottom: bottom},
        ]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[column, styles.content, {gap}]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.foot, {paddingBottom: bottom}]}>
          <Stack gap={2} style={[column, styles.buttons]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardSpace>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1},
  foot: {
    backgroundColor: theme.colors.card,
    borderTopWidth: 1,
    borderColor: theme.colors.line,
  },
  buttons: {paddingTop: theme.space(3), paddingBottom: theme.space(3)},
});
