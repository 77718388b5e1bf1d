import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from '../ui/Button';

/** A text button aligned with the left edge of the field above it. */
export function FieldAction(action: ButtonAction): ReactNode {
  return <Button {...action} variant="text" style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
