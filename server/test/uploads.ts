import { readdir } from 'node:fs/promises';
import { WORKERS } from '../src/features/files/tasks';

/** The body and headers of a multipart request with these parts: text, or `[name, bytes]` for a file. */
export async function multipart(...parts) {
  const form = new FormData();
  for (const [field, value] of parts) {
    if (typeof value === 'string') form.append(field, value);
    else form.append(field, new Blob([value[1]]), value[0]);
  }
  const encoded = new Response(form);
  const headers = { 'content-type': encoded.headers.get('content-type') };
  return { payload: Buffer.from(await encoded.arrayBuffer()), headers };
}

export async function sendFile(client, path, fileName, bytes, extraHeaders = {}) {
  const { payload, headers } = await multipart(['fileName', fileName], ['file', ['upload', bytes]]);
  return client.post(path, payload, { ...headers, ...extraHeaders });
}

/** An upload that must succeed, for arranging a test. Gives the record. */
export async function attach(client, document, fileName, bytes) {
  const { status, body } = await sendFile(client, `/documents/${document.id}/files`, fileName, bytes);
  if (status !== 201) throw new Error(`${fileName} was answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const previewsMade = ({ services }) => services.scheduler.settle(...WORKERS.preview);

/** Every key that the store holds for an organisation. */
export async function storedKeys({ services }, org, folders = ['originals', 'previews']) {
  const keys: string[] = [];
  for (const folder of folders) {
    for await (const { key } of services.store.list(`${folder}/${org.id}/`)) keys.push(key);
  }
  return keys.sort();
}

export const stagedFiles = ({ services }) => readdir(services.store.stagingDir);
