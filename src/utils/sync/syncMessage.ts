import * as v from 'valibot';

export const MESSAGE_VERSION = 1;

const sideSchema = v.picklist(['host', 'joiner']);

const stateMessageSchema = v.object({
  type: v.literal('state'),
  sender: sideSchema,
  version: v.literal(MESSAGE_VERSION),
  deviceId: v.string(),
  nickname: v.string(),
  /** Covers the sender's whole table. */
  digest: v.string(),
  /** The entries that the receiver has not acknowledged. Empty if both tables are equal. */
  entries: v.array(
    v.object({ key: v.string(), value: v.string(), hlc: v.pipe(v.number(), v.safeInteger()) }),
  ),
});

/** This shape is the same in every version. */
const unpairMessageSchema = v.object({ type: v.literal('unpair'), sender: sideSchema });

const unsupportedMessageSchema = v.pipe(
  v.object({ sender: sideSchema, version: v.pipe(v.number(), v.safeInteger(), v.gtValue(MESSAGE_VERSION)) }),
  v.transform((message) => ({ type: 'unsupported' as const, ...message })),
);

const receivedMessageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([stateMessageSchema, unpairMessageSchema, unsupportedMessageSchema]),
);

export type Side = v.InferOutput<typeof sideSchema>;
export type StateMessage = v.InferOutput<typeof stateMessageSchema>;
export type SyncMessage = StateMessage | v.InferOutput<typeof unpairMessageSchema>;
export type ReceivedMessage = v.InferOutput<typeof receivedMessageSchema>;

/** Returns null for malformed `messageJson`. A message of a newer version has the type `unsupported`. */
export function parseMessage(messageJson: string): ReceivedMessage | null {
  const result = v.safeParse(receivedMessageSchema, messageJson);
  return result.success ? result.output : null;
}
