import { readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import ts from 'typescript';

/** The files and packages that run when a file is imported. A `require` inside a function runs later. */
function loadedBy(file: string, loaded = new Set<string>()): Set<string> {
  const name = relative('.', file).replaceAll('\\', '/');
  if (loaded.has(name)) return loaded;
  loaded.add(name);
  if (name.endsWith('.json')) return loaded;
  const compilerOptions = { module: ts.ModuleKind.ESNext, jsx: ts.JsxEmit.Preserve };
  const { outputText } = ts.transpileModule(readFileSync(file, 'utf8'), { fileName: file, compilerOptions });
  for (const { fileName } of ts.preProcessFile(outputText).importedFiles) {
    if (fileName.startsWith('.')) loadedBy(require.resolve(resolve(dirname(file), fileName)), loaded);
    else loaded.add(fileName);
  }
  return loaded;
}

test('a background wake loads no router, screen, form or export code', () => {
  const loaded = [...loadedBy('index.ts')];
  const heavy =
    /^(app\/|src\/(components|hooks|lib\/export)\/|expo-router|valibot|react-native-|react-hook-form|date-fns$)/;
  expect(loaded).toContain('src/lib/detection/detector.ts');
  expect(loaded.filter((name) => heavy.test(name))).toEqual(['src/components/root/lazyRootFor.tsx']);
});
