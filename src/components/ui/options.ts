import type { LucideIcon } from 'lucide-react-native';

export type Option<Value> = { value: Value; label: string; icon?: LucideIcon };

/** Converts a label table to options, in the table's key order. */
export function createOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
