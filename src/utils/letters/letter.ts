import * as v from 'valibot';
import { isoDateSchema } from '../calendar/isoDate';

/** `inkOnPaper` is the statutory written form (§ 126 BGB); `textForm` (§ 126b BGB) includes email. */
export const deliverySchema = v.picklist(['inkOnPaper', 'signedLetter', 'textForm']);

const linesSchema = v.array(v.string());

const letterDocumentSchema = v.object({
  signerNames: linesSchema,
  senderAddressLines: linesSchema,
  email: v.string(),
  recipientLines: linesSchema,
  date: v.string(),
  subject: v.string(),
  paragraphs: linesSchema,
  enclosures: linesSchema,
  /** The acknowledgment that the recipient signs on the sender's copy. */
  receipt: v.nullable(v.string()),
});

/** A letter as it left the phone. Nothing in it refers to the template, which may change afterwards. */
const letterSnapshotSchema = v.object({
  title: v.string(),
  delivery: deliverySchema,
  letterDate: isoDateSchema,
  arriveByDate: v.nullable(isoDateSchema),
  end: v.nullable(v.object({ date: isoDateSchema, label: v.string() })),
  german: letterDocumentSchema,
  english: letterDocumentSchema,
});

/** Values as typed, by field id. */
export const letterFieldsSchema = v.record(v.string(), v.string());

const commonEntries = {
  id: v.string(),
  templateId: v.string(),
  fields: letterFieldsSchema,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
};

const draftLetterSchema = v.object({
  ...commonEntries,
  status: v.literal('draft'),
  /** The last export, or null if the draft was edited since. */
  snapshot: v.nullable(letterSnapshotSchema),
  sentDate: v.null(),
  followUpDate: v.null(),
});

const sentLetterSchema = v.object({
  ...commonEntries,
  status: v.picklist(['sent', 'confirmed']),
  snapshot: letterSnapshotSchema,
  sentDate: isoDateSchema,
  /** The date on which the last follow-up was sent. */
  followUpDate: v.nullable(isoDateSchema),
});

export const letterSchema = v.variant('status', [draftLetterSchema, sentLetterSchema]);

export type Delivery = v.InferOutput<typeof deliverySchema>;
export type Language = 'german' | 'english';
export type LetterDocument = v.InferOutput<typeof letterDocumentSchema>;
export type LetterSnapshot = v.InferOutput<typeof letterSnapshotSchema>;
export type LetterFields = v.InferOutput<typeof letterFieldsSchema>;
export type SentLetter = v.InferOutput<typeof sentLetterSchema>;
export type Letter = v.InferOutput<typeof letterSchema>;
