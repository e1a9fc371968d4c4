import type { ImageProcessor, JpegOptions, PdfPrinter } from '../../src/services/renderers';
import type { InMemoryFileSystem } from './InMemoryFileSystem';

/** Copies the source without decoding it, and records each call. */
export class FakeImageProcessor implements ImageProcessor {
  readonly calls: { sourceUri: string; options: JpegOptions }[] = [];
  private readonly fileSystem: InMemoryFileSystem;

  constructor(fileSystem: InMemoryFileSystem) {
    this.fileSystem = fileSystem;
  }

  async createJpeg(sourceUri: string, options: JpegOptions): Promise<string> {
    this.calls.push({ sourceUri, options });
    const uri = this.fileSystem.getCacheUri('ImageManipulator', `${this.calls.length}.jpg`);
    this.fileSystem.files.set(uri, this.fileSystem.readFile(sourceUri));
    return uri;
  }
}

/** Records the HTML, and writes it unchanged as the content of the output file. */
export class FakePdfPrinter implements PdfPrinter {
  readonly printedHtml: string[] = [];
  private readonly fileSystem: InMemoryFileSystem;

  constructor(fileSystem: InMemoryFileSystem) {
    this.fileSystem = fileSystem;
  }

  async printHtml(html: string): Promise<string> {
    this.printedHtml.push(html);
    const uri = this.fileSystem.getCacheUri('Print', `${this.printedHtml.length}.pdf`);
    this.fileSystem.files.set(uri, new TextEncoder().encode(html));
    return uri;
  }
}
