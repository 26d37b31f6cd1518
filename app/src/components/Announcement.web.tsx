import type {CSSProperties, ReactElement} from 'react';

const UNSEEN: CSSProperties = {
  position: 'absolute',
  width: 1,
  height: 1,
  opacity: 0,
  contain: 'strict',
};

/** A browser reads out only changes, so keep this mounted while there is nothing to say. */
export function Announcement({text}: {text: string | null}): ReactElement {
  return (
    <div role="status" aria-live="polite" style={UNSEEN}>
      {text}
    </div>
  );
}
