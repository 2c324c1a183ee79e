import type { TextBox } from '@shop/core/import/layout/TextBox';

export interface PdfRenderer {
  /** Rejects when the file is not a PDF or needs a password. */
  countPdfPages(pdfPath: string): Promise<number>;
  /** Renders one page on white and resolves to the cache path of a PNG. */
  renderPdfPage(pdfPath: string, pageIndex: number, widthPixels: number): Promise<string>;
}

export interface TextRecognizer {
  /** Resolves to one box for each word. */
  recognizeText(imagePath: string): Promise<TextBox[]>;
}

export interface JsonGenerationRequest {
  instructions: string;
  prompt: string;
  /** A JSON schema without `null`, in which each object has a distinct `title`. */
  schema: object;
}

export interface OnDeviceLanguageModel {
  isAvailable(): boolean;
  /** Resolves to the model's JSON text, which the caller must validate. */
  generateJson(request: JsonGenerationRequest): Promise<string>;
}
