import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useDependencies } from '../../services/dependencies';
import { readPreference } from '../../services/preferences/preferenceRepository';
import { interruptedReceiptPreference } from '../../services/receipts/interruptedReceiptPreference';
import { useReceiptsQuery } from '../../services/receipts/receiptQueries';
import { isoDateSchema } from '../../utils/calendar/isoDate';
import { convertToWallClock } from '../../utils/calendar/wallClock';
import { convertReceiptToDraft, createReceiptDraft, getDefaultKind } from '../../utils/receipts/receiptDraft';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { ReceiptForm } from './ReceiptForm';

/**
 * `receiptId` edits a receipt. `firstNight` and `nightCount` prefill a new lodging bill. A `mode` of `resume`
 * continues the form that the system closed.
 */
export type ReceiptFormParameters = {
  receiptId?: string;
  firstNight?: string;
  nightCount?: string;
  mode?: string;
};

export function ReceiptFormScreen({
  receiptId,
  firstNight,
  nightCount = '1',
  mode,
}: ReceiptFormParameters): ReactNode {
  const { clock, database } = useDependencies();
  const receipts = useReceiptsQuery();
  const [interruptedReceipt] = useState(() =>
    mode === 'resume' ? readPreference(database, interruptedReceiptPreference) : null,
  );
  // Read once, so that the sheet keeps its content while it closes after a deletion.
  const [receipt] = useState(() =>
    receipts.find(({ id }) => id === (interruptedReceipt?.receiptId ?? receiptId)),
  );
  if (interruptedReceipt) {
    return (
      <ReceiptForm
        receipt={receipt}
        initialValues={interruptedReceipt.draft}
        interruptedReceipt={interruptedReceipt}
      />
    );
  }
  if (receipt) return <ReceiptForm receipt={receipt} initialValues={convertReceiptToDraft(receipt)} />;
  if (receiptId !== undefined) return <NotFoundScreen title="That receipt is gone" />;
  if (v.is(isoDateSchema, firstNight)) {
    return (
      <ReceiptForm initialValues={{ ...createReceiptDraft('lodging', firstNight, receipts), nightCount }} />
    );
  }
  const { date, time } = convertToWallClock(clock.getTimestampMs(), clock);
  return <ReceiptForm initialValues={createReceiptDraft(getDefaultKind(time), date, receipts)} />;
}
