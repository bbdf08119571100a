export interface ExportedFile {
  name: string;
  mimeType: 'application/pdf' | 'application/json' | 'text/csv';
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FontFiles {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface Documents {
  delivery: 'share' | 'download';
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  deliver: (file: ExportedFile) => Promise<void>;
  /** The vet report's typeface, which ships with the app. */
  loadReportFonts: () => Promise<FontFiles>;
}
