type Files = readonly { fileSize: number }[];

export function sumFileSizes(files: Files): number {
  return files.reduce((total, file) => total + file.fileSize, 0);
}

/** Returns 0 when `files` is empty. */
export function getMaxFileSize(files: Files): number {
  return files.reduce((maximum, file) => Math.max(maximum, file.fileSize), 0);
}
