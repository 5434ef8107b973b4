import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { ENGINE_ASSETS, ENGINE_VERSION } from '@/generated/engine-assets';
import { directoryOf } from '@/src/storage/folder.native';

/** Copies the bundled engines, once a version, into a folder that the web view may read. */
export async function unpackEngines(): Promise<Directory> {
  const versions = directoryOf('engine');
  const current = new Directory(versions, ENGINE_VERSION);
  if (current.exists) return current;

  if (versions.exists) versions.delete();
  const draft = new Directory(versions, 'draft');
  draft.create({ intermediates: true });
  for (const [name, module] of Object.entries(ENGINE_ASSETS)) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    if (!localUri) throw new Error(`The app's bundle lacks the engine file ${name}.`);
    await new File(localUri).copy(new File(draft, name));
  }
  // Named last, so that an app ended midway leaves nothing that looks complete.
  draft.rename(ENGINE_VERSION);
  return current;
}
