import type { Alert } from './alerts';
import type { ConsultMessage } from './consult';
import type { ErrorReply } from './errors';
import type { PatientRecord, RecordKind } from './records';

/** A resource that clients read again when the server says that it changed. */
export type Resource =
  'records' | 'alerts' | 'profile' | 'careRecords' | 'family' | 'messages' | 'articles';

export interface ServerEventPayloads {
  'alert:new': Alert;
  'message:new': ConsultMessage;
  /** Every message in `ids` is now in `state`. */
  'message:state': { channelId: string; ids: string[]; state: ConsultMessage['state'] };
  /** A record was created, edited or deleted. */
  'record:changed': { kind: RecordKind; record: PatientRecord };
  'family:linked': { familyName: string };
  /** `patientId` is `null` when the change concerns the whole clinic. */
  'resource:changed': { resource: Resource; patientId: string | null };
}

export type ServerEvents = {
  [Name in keyof ServerEventPayloads]: (payload: ServerEventPayloads[Name]) => void;
};

/** The stored message, or the error and HTTP status that a route would have answered. */
export type MessageAcknowledgement = ConsultMessage | (ErrorReply & { status: number });

export interface ClientEvents {
  'message:send': (input: unknown, acknowledge: (reply: MessageAcknowledgement) => void) => void;
}
