import {useEffect, useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {theme} from 'theme/theme';

/** Spins only for a load that a pull started, not for those that live events cause. */
export function usePullToRefresh(
  onRefresh: () => void,
  loading: boolean,
): ReactElement<RefreshControlProps> {
  const [pulled, setPulled] = useState(false);
  useEffect(() => {
    if (!loading) {
      setPulled(false);
    }
  }, [loading, pulled]);

  return (
    <RefreshControl
      refreshing={pulled}
      colors={[theme.colors.brand]}
      tintColor={theme.colors.brand}
      onRefresh={() => {
        setPulled(true);
        onRefresh();
      }}
    />
  );
}
