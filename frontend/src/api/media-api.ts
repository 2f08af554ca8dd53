import { z } from 'zod';

import type { FormFile } from '@/device/files';

import { type ApiClient, createMultipartConfig } from './client';

const uploadResponseSchema = z.object({ storageKey: z.string() }).transform((body) => body.storageKey);

// The signature check keeps a captive portal's page from being cached as the file.
const fileContentSchema = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine((bytes) => /^(\xff\xd8|\x89PNG|RIFF|%PDF)/.test(String.fromCharCode(...bytes.subarray(0, 4))));

/** Uploads the file of an attachment or report and returns its storage key. */
export function uploadFile(api: ApiClient, recordId: string, file: FormFile, signal?: AbortSignal): Promise<string> {
  return api.request(
    { method: 'PUT', url: `/media/${recordId}`, signal, ...createMultipartConfig({ file }) },
    uploadResponseSchema,
  );
}

export function downloadFile(api: ApiClient, storageKey: string): Promise<Uint8Array<ArrayBuffer>> {
  return api.request(
    { url: `/media/${encodeURIComponent(storageKey)}`, responseType: 'arraybuffer' },
    fileContentSchema,
  );
}
