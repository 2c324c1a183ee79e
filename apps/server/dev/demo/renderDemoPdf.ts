export interface DemoPdfContent {
  title: string;
  subject: string;
  rows: [label: string, value: string][];
}

function drawText(text: string, fontName: string, size: number, x: number, y: number): string {
  return `BT /${fontName} ${size} Tf ${x} ${y} Td <${Buffer.from(text, 'latin1').toString('hex')}> Tj ET`;
}

function drawPage({ title, subject, rows }: DemoPdfContent): string {
  return [
    '0.05 0.23 0.19 rg 0 692 595 150 re f 1 g',
    drawText(title, 'Bold', 30, 56, 764),
    drawText(subject, 'Regular', 17, 56, 732),
    '0.1 g 0.85 G',
    ...rows.flatMap(([label, value], index) => {
      const y = 630 - index * 48;
      return [
        drawText(label, 'Regular', 16, 56, y),
        drawText(value, 'Bold', 16, 270, y),
        `56 ${y - 18} m 539 ${y - 18} l S`,
      ];
    }),
    drawText('Sample document with invented values', 'Regular', 12, 56, 56),
  ].join('\n');
}

/** Writes a one-page A4 PDF. It is synchronous, because the demo shop is seeded in a transaction. */
export function renderDemoPdf(content: DemoPdfContent): Buffer {
  const stream = drawPage(content);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</Regular 5 0 R/Bold 6 0 R>>>>>>',
    `<</Length ${stream.length}>>\nstream\n${stream}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica-Bold>>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferenceTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferenceTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferenceTable + trailer);
}
