export interface ExportedFile {
  name: string;
  mimeType: 'application/pdf' | 'application/json' | 'application/zip' | 'text/csv';
  /** Text is written as UTF-8. A large file comes in pieces. */
  content: string | Uint8Array | Uint8Array[];
}

export interface PickedFile {
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
}

export interface FontFiles {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface Documents {
  delivery: 'share' | 'download';
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  deliver: (file: ExportedFile) => Promise<void>;
  /** Opens the share sheet, or copies the text in a browser that has none. */
  shareText: (text: string) => Promise<'offered' | 'copied'>;
  /** Null when the user cancels. */
  pick: () => Promise<PickedFile | null>;
  /** The vet report's typeface, which ships with the app. */
  loadReportFonts: () => Promise<FontFiles>;
}
