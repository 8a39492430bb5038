import { strToU8, Zip, ZipDeflate } from 'fflate';

import { MEGABYTE } from '@/attachments/limits';

import { throwIfAborted } from '../throwIfAborted';

export interface ZipEntry {
  append(data: string | Uint8Array): Promise<void>;
  end(): void;
}

/** Streams a ZIP archive to writeChunk. End each entry before opening the next. */
export class ZipWriter {
  private readonly zip: Zip;

  constructor(
    writeChunk: (bytes: Uint8Array<ArrayBuffer>) => void,
    private readonly signal: AbortSignal,
  ) {
    this.zip = new Zip((error, chunk) => {
      if (error) throw error;
      writeChunk(chunk);
    });
  }

  /** Media takes a compressionLevel of 0. Some readers reject a streamed entry of method "stored". */
  openEntry(path: string, compressionLevel: 0 | 3 = 3): ZipEntry {
    const stream = new ZipDeflate(path, { level: compressionLevel });
    this.zip.add(stream);
    return {
      append: async (data) => {
        const bytes = typeof data === 'string' ? strToU8(data) : data;
        for (let offset = 0; offset < bytes.length; offset += MEGABYTE) {
          stream.push(bytes.subarray(offset, offset + MEGABYTE));
          await this.yieldToEventLoop();
        }
      },
      end: () => stream.push(new Uint8Array(), true),
    };
  }

  async addFile(path: string, data: string | Uint8Array, compressionLevel?: 0): Promise<void> {
    const entry = this.openEntry(path, compressionLevel);
    await entry.append(data);
    entry.end();
  }

  end(): void {
    this.zip.end();
  }

  /** fflate is synchronous, so without this no progress would be drawn and no press handled. */
  private async yieldToEventLoop(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve));
    throwIfAborted(this.signal);
  }
}
