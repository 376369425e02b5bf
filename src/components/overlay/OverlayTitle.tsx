import {useEffect, useRef} from 'react';
import type {ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Text as NativeText} from 'react-native';
import {TRANSITION_MS} from '../../theme';
import {Text} from '../ui';

interface Props {
  title: string;
  maxLineCount?: number;
}

/** Takes the screen reader's focus once its sheet or dialog has opened. */
export function OverlayTitle({title, maxLineCount}: Props): ReactNode {
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
      }
    }, TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Text
      ref={titleRef}
      variant="header"
      role="heading"
      numberOfLines={maxLineCount}>
      {title}
    </Text>
  );
}
