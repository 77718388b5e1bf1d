import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  ReceiptFormScreen,
  type ReceiptFormParameters,
} from '../../../src/components/receipts/ReceiptFormScreen';

export default function ReceiptFormRoute(): ReactNode {
  const parameters = useLocalSearchParams<ReceiptFormParameters>();
  return <ReceiptFormScreen {...parameters} />;
}
