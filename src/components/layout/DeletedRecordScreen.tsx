import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ReactNode} from 'react';
import {Screen} from './Screen';

/** Rendered in place of a screen whose record no longer exists. It closes once it has the focus. */
export function DeletedRecordScreen(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      navigation.goBack();
    }, [navigation]),
  );
  return <Screen />;
}
