/** A temporary file under a readable name, made for another app. Never a stored file. */
export interface ExportedFile {
  uri: string;
  fileName: string;
  fileSize: number;
}

export interface FileSharer {
  /** Shows the file in the system viewer. Rejects with `viewer_unavailable` when there is none. */
  openFile(file: ExportedFile): Promise<void>;
  /** Shows the share sheet. It resolves the same way whether the user shares or cancels. */
  shareFile(file: ExportedFile): Promise<void>;
}
