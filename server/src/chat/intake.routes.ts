import type {
  IncomingMessage,
  RequestListener,
  ServerResponse,
} from 'node:http';
import { promisify } from 'node:util';
import { newMessageSchema } from '@pressrow/contract/chat.schema';
import express from 'express';
import type { AppContext } from '../context.type';
import { sendError } from '../platform/error-response';
import { parseInput } from '../platform/validation';
import { createMessageIntake } from './intake.service';
import { authenticateReader } from './reader.service';

const MESSAGES_PATH_PATTERN = /^\/public\/([\w-]+)\/messages\/?(?:\?|$)/;

const parseJsonBody = promisify(
  express.json({ limit: '64kb', type: () => true }),
);

/** Handles `POST /public/:embedKey/messages` before `expressApp`, whose middleware costs as much as the message does. */
export function createIntakeListener(
  context: AppContext,
  expressApp: RequestListener,
): RequestListener {
  const submitMessage = createMessageIntake(context);

  async function handleMessage(
    embedKey: string,
    request: IncomingMessage & { body?: unknown },
    response: ServerResponse,
  ): Promise<void> {
    await parseJsonBody(request, response);
    const reader = await authenticateReader(context, embedKey, request);
    const message = parseInput(newMessageSchema, request.body);
    const body = JSON.stringify(await submitMessage(reader, message));
    response.writeHead(202, {
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
      'Content-Length': Buffer.byteLength(body),
      'Content-Type': 'application/json; charset=utf-8',
      'X-Content-Type-Options': 'nosniff',
    });
    response.end(body);
  }

  return (request, response) => {
    const embedKey = MESSAGES_PATH_PATTERN.exec(request.url ?? '')?.[1];
    if (request.method !== 'POST' || !embedKey)
      return expressApp(request, response);
    handleMessage(embedKey, request, response).catch(error => {
      response.setHeader('Access-Control-Expose-Headers', 'Retry-After');
      sendError(response, error, context.logger);
    });
  };
}
