import {PlainView} from 'components/plain';
import {scaledStyles} from 'components/scale';
import {runningLineHeight} from 'components/Text';
import {memo, type ReactElement} from 'react';
import {theme} from 'theme/theme';

const SIDE = theme.space(3.5);

/** Sits level with the first line of a name. */
export const PresenceDot = memo(function Dot({
  label,
}: {
  label: string;
}): ReactElement {
  return (
    <PlainView
      testID="staff-in"
      accessible
      role="img"
      aria-label={label}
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
