import {PlainView} from 'components/plain';
import {scaledStyles} from 'components/scale';
import {runningLineHeight} from 'components/Text';
import {memo, type ReactElement} from 'react';
import {useLabels} from 'services/i18n';
import {theme} from 'theme/theme';

const SIDE = theme.space(3.5);

/** Sits level with the first line of a name. */
export const PresenceDot = memo(function Dot(): ReactElement {
  const label = useLabels();
  return (
    <PlainView
      testID="staff-in"
      accessible
      role="img"
      aria-label={label('common.in')}
      style={useStyles().dot}
    />
  );
});

const useStyles = scaledStyles(({font}) => ({
  dot: {
    width: SIDE,
    height: SIDE,
    marginTop: (runningLineHeight(font.body) - SIDE) / 2,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.action,
  },
}));
