import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shadows } from '../../theme/dimensions';
import { Button, type ButtonAction } from './Button';

/** The bottom padding that lets a list's last row scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** Pass it to Screen as `floatingAction`. */
export function FloatingButton(action: ButtonAction): ReactNode {
  return <Button {...action} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end', boxShadow: shadows.floating } });
