import type { ShopContext } from '../../src/db/ShopContext.ts';
import { createDocument } from '../../src/documents/documentCommands.ts';
import { storeFile } from '../../src/files/storedFiles.ts';
import { findDemoProductIds } from './findDemoProductIds.ts';
import { renderDemoPdf, type DemoPdfContent } from './renderDemoPdf.ts';

function createLabReport(
  subject: string,
  batch: string,
  compound: string,
  concentration: string,
): DemoPdfContent {
  return {
    title: `Lab report, batch ${batch}`,
    subject,
    rows: [
      ['Method', 'GC-MS'],
      [compound, concentration],
      ['Pesticides', 'Not detected'],
      ['Heavy metals', 'Not detected'],
      ['Result', 'Conforms'],
    ],
  };
}

/** A document is linked to the products whose names start with its `subject`. */
const DEMO_DOCUMENTS: DemoPdfContent[] = [
  {
    title: 'Organic certificate',
    subject: 'Fern & Field',
    rows: [
      ['Covers', 'Field crops and distilling'],
      ['Status', 'Certified'],
    ],
  },
  {
    title: 'Safety data sheet',
    subject: 'Clinic massage oil',
    rows: [
      ['Use', 'External only'],
      ['Storage', 'Cool and dark'],
    ],
  },
  {
    title: 'Source note',
    subject: 'Cedarwood oil',
    rows: [
      ['Material', 'Sawmill offcuts'],
      ['Region', 'Lane County, Oregon'],
    ],
  },
  {
    title: 'Product sheet',
    subject: 'Rosehip face oil',
    rows: [
      ['Ingredient', 'Rosa canina seed oil'],
      ['Shelf life', '12 months'],
    ],
  },
  createLabReport('Chamomile oil', '1187', 'Isobutyl angelate', '34.6 %'),
  createLabReport('Peppermint oil', '1932', 'Menthol', '41.3 %'),
  createLabReport('Lavender oil', '2041', 'Linalool', '32.8 %'),
];

export function seedDemoDocuments(context: ShopContext): void {
  for (const content of DEMO_DOCUMENTS) {
    createDocument(context, {
      label: content.title,
      fileId: storeFile(context, renderDemoPdf(content), 'document').id,
      productIds: findDemoProductIds(context, content.subject),
    });
  }
}
