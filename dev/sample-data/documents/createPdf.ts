/** Returns the content-stream operators that draw `text`, which must be ASCII. */
export function drawPdfText(text: string, x: number, y: number, fontSize: number): string {
  return `BT /F1 ${fontSize} Tf ${x} ${y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`;
}

/** Builds a PDF with one A4 landscape page (842 × 595 points) from ASCII `operators`. */
export function createPdf(operators: readonly string[]): Uint8Array {
  const content = operators.join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 842 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferenceTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferenceTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + crossReferenceTable + trailer);
}
