/** `Blob` rejects views of a `SharedArrayBuffer`, which the stand-ins never create. */
export function createBlob(bytes: Uint8Array, mimeType: string | null): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>], {
    type: mimeType ?? 'application/octet-stream',
  });
}

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
