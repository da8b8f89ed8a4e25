import type { Formatter } from '@cleartide/core';
import type { z } from 'zod';
import type { Action, Grant } from '../access/policy';
import type { ServerContext } from '../context';
import type { Database } from '../db/query';

/** A JSON reply with another status than the route's default. */
export class StatusReply<Body> {
  constructor(
    readonly status: number,
    readonly body: Body
  ) {}
}

export class FileReply {
  /** With a `fileName`, the reply is a download. */
  constructor(
    readonly content: Buffer | NodeJS.ReadableStream,
    readonly fileName?: string
  ) {}
}

export interface RequestInfo {
  context: ServerContext;
  /** Formats in the language of the Accept-Language header, with storage units. */
  formatter: Formatter;
  /** The caller's IP address, for rate limits. */
  clientAddress: string;
}

interface RouteDefinition<RouteAction extends Action, Params, Query, Body, Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  action: RouteAction;
  /** What the audit trail says that staff viewed. It also marks a POST as a view. */
  auditView?: string;
  /** Returns the patient who owns the resource `:id`. Otherwise `patientId` names the patient. */
  findPatientId?: (database: Database, id: string) => Promise<string | undefined>;
  /** What the audit trail says that staff changed; `summary` by default. */
  describeChange?(input: { params: Params; body: Body }): string;
  /** Refuses a resource that no body could make acceptable. It runs before the body is validated. */
  checkResource?(request: RequestInfo & Grant<RouteAction> & { params: Params }): Promise<unknown>;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The body is the multipart field `file`, which is read only after access is granted. */
  multipart?: true;
  /** The success status; 200 by default. */
  status?: number;
  /** The schema of a JSON reply, or the content type of a `FileReply`. */
  reply: z.ZodType<Reply> | string;
  handle(
    request: RequestInfo & Grant<RouteAction> & { params: Params; query: Query; body: Body }
  ): Promise<NoInfer<Reply> | StatusReply<NoInfer<Reply>> | FileReply>;
}

export type Route = RouteDefinition<Action, unknown, unknown, unknown, unknown>;

/** Infers the types of a handler's request from the route's action and schemas. */
export function defineRoute<RouteAction extends Action, Params, Query, Body, Reply>(
  definition: RouteDefinition<RouteAction, Params, Query, Body, Reply>
): Route {
  return definition;
}
