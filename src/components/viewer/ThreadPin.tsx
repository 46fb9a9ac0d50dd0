import { memo, type ReactElement } from 'react';
import type { Mark } from '../../../core/records/feedback';
import Pin from './page/Pin';

interface ThreadPinProps {
  threadId: string;
  number: number;
  mark: Mark;
  isDimmed: boolean;
  onSelect: ((threadId: string) => void) | undefined;
}

function ThreadPin({
  threadId,
  onSelect,
  ...props
}: ThreadPinProps): ReactElement {
  return <Pin onPress={onSelect && (() => onSelect(threadId))} {...props} />;
}

// A page can have hundreds of pins, and a new comment changes only one.
export default memo(ThreadPin);
