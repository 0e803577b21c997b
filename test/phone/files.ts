import type { FilePrintOptions } from 'expo-print';
import type { SharingOptions } from 'expo-sharing';
import type { ExpoModules } from '../../src/lib/device/expo/modules';
import type { Disk } from './disk';
import type { System } from './system';

export interface SharedFile {
  name: string;
  mimeType?: string;
  /** For a PDF, the HTML that was printed. */
  text: string;
}

export type FileStore = ReturnType<typeof createFileStore>;

type FileModules = Pick<ExpoModules, 'FileSystem' | 'Print' | 'Sharing'>;

/** The phone's files in memory, with its printer, share sheet and file picker. */
export function createFileStore(system: System, disk: Disk) {
  const contents = new Map<string, string>();
  const shared: SharedFile[] = [];
  let canShare = true;
  let toPick: string | null = null;

  function read(uri: string): string {
    const text = contents.get(uri);
    if (text === undefined) throw new Error(`No such file: ${uri}`);
    return text;
  }

  class Path {
    uri: string;
    constructor(...parts: (string | Path)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
  }

  class Directory extends Path {
    private inside = () => [...contents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    get exists() {
      return this.inside().length > 0;
    }
    create() {}
    delete() {
      for (const uri of this.inside()) contents.delete(uri);
    }
  }

  class File extends Path {
    static async pickFileAsync() {
      if (toPick === null) return { result: null, canceled: true };
      // iOS gives the app a copy, and Android the user's own file.
      const result = new File(system.manner === 'android' ? 'downloads' : 'inbox', 'chosen');
      contents.set(result.uri, toPick);
      toPick = null;
      return { result, canceled: false };
    }
    get size() {
      return new TextEncoder().encode(read(this.uri)).length;
    }
    text = async () => read(this.uri);
    write(text: string) {
      if (disk.state() !== 'free') throw new Error('No space left on device');
      contents.set(this.uri, text);
    }
    async move(to: File) {
      contents.set(to.uri, read(this.uri));
      this.delete();
    }
    delete = () => contents.delete(this.uri);
  }

  const modules: FileModules = {
    FileSystem: { File, Directory, Paths: { cache: 'cache' } } as unknown as FileModules['FileSystem'],
    Print: {
      async printToFileAsync({ html = '' }: FilePrintOptions = {}) {
        const file = new File('cache', 'Print', `${crypto.randomUUID()}.pdf`);
        file.write(html);
        return { uri: file.uri, numberOfPages: 1 };
      },
    },
    Sharing: {
      isAvailableAsync: async () => canShare,
      async shareAsync(uri: string, { mimeType }: SharingOptions = {}) {
        shared.push({ name: uri.slice(uri.lastIndexOf('/') + 1), mimeType, text: read(uri) });
      },
    },
  };

  return {
    modules,
    /** What the share sheet has been opened for, oldest first. */
    shared,
    paths: () => [...contents.keys()],
    setSharing(available: boolean) {
      canShare = available;
    },
    /** The file that the user chooses when the picker next opens. Without one, they back out. */
    willPick(text: string) {
      toPick = text;
    },
  };
}
