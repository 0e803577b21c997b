import type { File } from 'expo-file-system';
import type { Device } from '../device';
import type { Files, PickedFile } from '../files';
import type { ExpoModules } from './modules';

const OUR_FOLDER = 'Exports';
/** Where expo-print leaves each PDF, under a random name. */
const PRINT_FOLDER = 'Print';

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

export function expoFiles({ FileSystem, Print, Sharing }: ExpoModules, system: Device['system']): Files {
  function fileNamed(name: string): File {
    const folder = new FileSystem.Directory(FileSystem.Paths.cache, OUR_FOLDER);
    folder.create({ idempotent: true });
    return new FileSystem.File(folder, name);
  }

  async function read(file: File, mostBytes: number): Promise<PickedFile> {
    return file.size > mostBytes ? { problem: 'too-large' } : { text: await file.text() };
  }

  async function readCopy(copy: File, mostBytes: number): Promise<PickedFile> {
    // Moved first, so that a purge finds it if the app is killed while reading.
    const ours = fileNamed('picked');
    await copy.move(ours, { overwrite: true });
    return read(ours, mostBytes).finally(() => ours.delete());
  }

  return {
    async make(file) {
      if (file.kind !== 'pdf') return fileNamed(file.name).write(file.text);
      // Without a zoom of its own, Android's WebView takes the phone's text size.
      const { uri } = await Print.printToFileAsync({ html: file.html, ...file.paper, textZoom: 100 });
      await new FileSystem.File(uri).move(fileNamed(file.name), { overwrite: true });
    },
    async share({ kind, name }) {
      if (!(await Sharing.isAvailableAsync())) throw new Error('The phone has no share sheet');
      await Sharing.shareAsync(fileNamed(name).uri, TYPES[kind]);
    },
    async pick(mostBytes) {
      // Any type is offered, since mail and chat apps relabel what they carry.
      const { result } = await FileSystem.File.pickFileAsync({ mimeTypes: [] });
      if (!result) return null;
      // iOS hands over a copy. Android hands over the user's own file, which must stay where it is.
      const reading = system === 'ios' ? readCopy(result, mostBytes) : read(result, mostBytes);
      return reading.catch((): PickedFile => ({ problem: 'unreadable' }));
    },
    async purge() {
      for (const name of [OUR_FOLDER, PRINT_FOLDER]) {
        const folder = new FileSystem.Directory(FileSystem.Paths.cache, name);
        if (folder.exists) folder.delete();
      }
    },
  };
}
