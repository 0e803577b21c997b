import type { File } from 'expo-file-system';
import type { Device } from '../device';
import type { Files, OutgoingFile, PickedFile } from '../files';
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
  function fileAt({ kind, name }: Pick<OutgoingFile, 'kind' | 'name'>): File {
    const folder = new FileSystem.Directory(FileSystem.Paths.cache, OUR_FOLDER, kind);
    folder.create({ idempotent: true, intermediates: true });
    return new FileSystem.File(folder, name);
  }

  function deleteFolder(...path: string[]): void {
    const folder = new FileSystem.Directory(FileSystem.Paths.cache, ...path);
    if (folder.exists) folder.delete();
  }

  async function read(file: File, mostBytes: number): Promise<PickedFile> {
    return file.size > mostBytes ? { problem: 'too-large' } : { text: await file.text() };
  }

  async function readCopy(copy: File, mostBytes: number): Promise<PickedFile> {
    // Moved first, so that a purge finds it if the app is killed while reading.
    const ours = fileAt({ kind: 'backup', name: 'picked' });
    await copy.move(ours, { overwrite: true });
    return read(ours, mostBytes).finally(() => ours.delete());
  }

  return {
    async make(file) {
      // Earlier files hold notes and routes that may have been deleted since.
      deleteFolder(OUR_FOLDER, file.kind);
      if (file.kind !== 'pdf') return fileAt(file).write(file.text);
      // Without a zoom of its own, Android's WebView takes the phone's text size.
      const { uri } = await Print.printToFileAsync({ html: file.html, ...file.paper, textZoom: 100 });
      await new FileSystem.File(uri).move(fileAt(file), { overwrite: true });
    },
    async share(file) {
      if (!(await Sharing.isAvailableAsync())) throw new Error('The phone has no share sheet');
      await Sharing.shareAsync(fileAt(file).uri, TYPES[file.kind]);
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
      deleteFolder(OUR_FOLDER);
      deleteFolder(PRINT_FOLDER);
    },
  };
}
