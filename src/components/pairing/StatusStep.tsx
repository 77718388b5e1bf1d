import type { LucideIcon } from 'lucide-react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { TeamUpFrame } from './TeamUpFrame';

type StatusStepProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
};

/** A step that reports progress or a failure, pictured as `icon` between two phones. */
export function StatusStep({ icon, title, message, footer, children }: StatusStepProps): ReactNode {
  return (
    <TeamUpFrame announcement={title} footer={footer}>
      <View style={styles.content}>
        <EmptyState icons={[Smartphone, icon, Smartphone]} title={title} message={message} />
        {children}
      </View>
    </TeamUpFrame>
  );
}

const styles = StyleSheet.create({ content: { marginVertical: 'auto' } });
