import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Arches} from 'images/Arches';
import {theme} from 'theme/theme';

/** Fills its parent with the office's picture, or with arches. White text reads on both. */
export function Backdrop({url}: {url?: string | null}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Arches />
      {url ? (
        <>
          <Image
            source={{uri: url}}
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.veil]} />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({veil: {backgroundColor: theme.colors.veil}});
