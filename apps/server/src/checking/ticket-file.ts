import { type Ticket, validateTicket } from '@lotto/core';
import { messageOf } from '../cli/output.ts';
import { describeTicketError } from './error-words.ts';
import { tidyTicket } from './tidy-ticket.ts';

export interface InputError {
  code: string;
  message: string;
}

/** `line` is absent when the file is one JSON document. */
export type FileItem = { line?: number } & (
  | { ticket: Ticket; errors?: undefined }
  | { ticket?: undefined; errors: InputError[] }
);

function toItem(json: unknown, line?: number): FileItem {
  if (typeof json !== 'object' || json === null || Array.isArray(json)) {
    return { line, errors: [{ code: 'malformed', message: 'A ticket must be a JSON object.' }] };
  }
  try {
    const { ticket, errors } = validateTicket(tidyTicket(json));
    return ticket
      ? { line, ticket }
      : { line, errors: errors.map((error) => ({ ...error, message: describeTicketError(error) })) };
  } catch (error) {
    return { line, errors: [{ code: 'malformed', message: messageOf(error) }] };
  }
}

function parseLine(text: string, line: number): FileItem {
  try {
    return toItem(JSON.parse(text.replace(/,$/, '')), line);
  } catch (error) {
    const message = `This line is not a ticket in JSON: ${messageOf(error).replace(/\p{C}/gu, '')}`;
    return { line, errors: [{ code: 'notJson', message }] };
  }
}

/** A list, or objects laid out over several lines as editors and `jq` write them. */
function parseDocument(text: string): unknown[] | undefined {
  if (/^\{.*\},?\s*$/m.test(text) && !text.startsWith('[')) return undefined;
  try {
    return (JSON.parse(`[${text.replace(/\}\s*\n\s*\{/g, '},{')}]`) as unknown[]).flat();
  } catch {
    return undefined;
  }
}

/** The tickets in a file of JSON Lines, each valid or with its causes. */
export function* parseTicketFile(text: string): Generator<FileItem> {
  const document = parseDocument(text.trim());
  if (document) {
    for (const json of document) yield toItem(json);
    return;
  }
  for (const [index, row] of text.split(/\r\n|\r|\n/).entries()) {
    if (row.trim() !== '') yield parseLine(row.trim(), index + 1);
  }
}
