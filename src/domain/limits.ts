/** 100 MB, inclusive. Applies to documents and photos. */
export const MAX_FILE_BYTES = 104_857_600;

/** Maximum text lengths, in code points. */
export const MAX_TEXT_LENGTH = {
  projectName: 100,
  site: 200,
  client: 100,
  notes: 1000,
  docTypeName: 50,
  memo: 2000,
  caption: 300,
} as const;
