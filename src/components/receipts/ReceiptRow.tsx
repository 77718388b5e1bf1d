import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatMoney } from '../../utils/money/formatMoney';
import { RECEIPT_KIND_LABELS, type Receipt } from '../../utils/receipts/receipt';
import { AmountText } from '../money/AmountText';
import { ListRow } from '../ui/ListRow';
import { KIND_APPEARANCE } from './kindAppearance';

/** `amountCents` is the whole receipt or one night of it. */
type ReceiptRowProps = { receipt: Receipt; amountCents: number; subtitle: string };

export function ReceiptRow({ receipt, amountCents, subtitle }: ReceiptRowProps): ReactNode {
  return (
    <ListRow
      {...KIND_APPEARANCE[receipt.kind]}
      title={RECEIPT_KIND_LABELS[receipt.kind]}
      subtitle={subtitle}
      value={<AmountText>{formatMoney(amountCents, receipt.currency)}</AmountText>}
      trailing={null}
      onPress={() => router.navigate(`/forms/receipt?receiptId=${receipt.id}`)}
    />
  );
}
