import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Absorbs touches on its parent just after mounting. The first tap of a double
 * tap changes what is under the finger, and the second must not act on that.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsActive(false),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
