const MAX_FILE_NAME_BYTES = 255;

/**
 * Characters that Windows forbids, `%` (BagIt validators disagree on its escaping), characters that
 * Android's URI parser rejects, and control characters.
 */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%[\]^{}`\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

export interface FileNameParts {
  stem: string;
  /** Includes its leading dot; empty when the name has no extension. */
  extension: string;
}

export function splitFileName(fileName: string): FileNameParts {
  const extension = /(?<=.)\.[a-z0-9_]{1,16}$/i.exec(fileName)?.[0] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

/** Measures the decomposed form, because Apple's file APIs decompose names. */
function countFileNameBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  if (countFileNameBytes(text) <= maxBytes) {
    return text;
  }
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countFileNameBytes(character);
    if (byteCount > maxBytes) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText;
}

/**
 * Builds one path component from user text: NFC, valid on Windows, Android and iOS, and at most
 * `maxBytes` long. `stem` is sanitized and truncated; `suffix` must be safe and is kept whole.
 */
export function createSafeFileName(
  stem: string,
  suffix: string,
  maxBytes: number = MAX_FILE_NAME_BYTES,
): string {
  const safeStem = stem
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, '_')
    .replace(/^[\s.]+|[\s.]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '_$&');
  const truncatedStem = truncateToBytes(safeStem, maxBytes - countFileNameBytes(suffix));
  return (truncatedStem.replace(/[\s.]+$/, '') || '_') + suffix;
}
