import { openFrame, type OpenPage } from '@datacairn/lab/host';
import { ENGINE_MANIFEST } from '@/generated/engine-manifest';
import { readBlob } from '@/src/storage/folder';
import { LAB_FILES_FOLDER } from '@/src/storage/verified-files';
import { frameContainer } from './EngineHost';

async function readFile(sha256: string): Promise<Blob> {
  const file = await readBlob(LAB_FILES_FOLDER, sha256);
  if (!file) throw new Error('A file of the lab is no longer on this device.');
  return file;
}

export const openPage: OpenPage = ({ statusChanged }) => {
  if (!frameContainer.current) return Promise.reject(new Error('EngineHost is not mounted.'));
  // A phone's browser is as short of memory as its apps are.
  const oneAtATime = matchMedia('(pointer: coarse)').matches;
  return Promise.resolve(
    openFrame(frameContainer.current, {
      settings: () => ({ manifest: ENGINE_MANIFEST, oneAtATime }),
      statusChanged,
      readFile,
    }),
  );
};
