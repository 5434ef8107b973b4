import type { FileSystem } from './library';

/** A file, folder, link or device in Emscripten's in-memory file system. */
interface FileNode {
  mode: number;
  mtime: number;
  name: string;
  parent: FileNode;
  contents?: unknown;
}

type OpenFile = Parameters<FileSystem['close']>[0];

const MAX_WRITTEN_BYTES = 64 * 1024 * 1024;
const ENOSPC = 51;

/**
 * Notes the files as they are, since they live outside the heap. Returns a function that closes
 * and removes what was added, and tells whether that made them the same again.
 */
export function saveFiles(fs: FileSystem): () => boolean {
  const renewAllowance = limitWriting(fs);
  const folder = fs.cwd();
  const savedOpen = openFiles(fs);
  const saved = new Map(allNodes(fs).map((node) => [node, { ...node }]));

  function isUnchanged(node: FileNode): boolean {
    const before = saved.get(node);
    return (
      before?.parent === node.parent &&
      before.name === node.name &&
      before.mode === node.mode &&
      before.contents === node.contents &&
      (!fs.isFile(node.mode) || before.mtime === node.mtime)
    );
  }

  return () => {
    const nodes = allNodes(fs);
    const open = openFiles(fs);
    if (nodes.filter(isUnchanged).length < saved.size) return false;
    if (!savedOpen.every((file) => open.includes(file))) return false;

    renewAllowance();
    fs.chdir(folder);
    for (const file of open) if (!savedOpen.includes(file)) fs.close(file);
    for (const node of nodes.reverse()) if (!saved.has(node)) remove(fs, node);
    return true;
  };
}

/** Files take memory that the heap's cap does not cover. */
function limitWriting(fs: FileSystem): () => void {
  const write = fs.write.bind(fs);
  let written = 0;
  fs.write = (stream, buffer, offset, length, ...rest) => {
    written += length;
    if (written > MAX_WRITTEN_BYTES) throw new fs.ErrnoError(ENOSPC);
    return write(stream, buffer, offset, length, ...rest);
  };
  return () => {
    written = 0;
  };
}

function openFiles(fs: FileSystem): OpenFile[] {
  const { streams } = fs as FileSystem & { streams: (OpenFile | null)[] };
  return streams.filter((stream) => stream !== null);
}

/** Parents come before children. Walking by path instead would add some 20 ms to every run. */
function allNodes(fs: FileSystem): FileNode[] {
  const nodes = [(fs as FileSystem & { root: FileNode }).root];
  for (const node of nodes) {
    if (fs.isDir(node.mode) && node.contents) {
      for (const child of Object.values(node.contents)) nodes.push(child as FileNode);
    }
  }
  return nodes;
}

function remove(fs: FileSystem, node: FileNode): void {
  if (fs.isDir(node.mode)) fs.rmdir(pathOf(node));
  else fs.unlink(pathOf(node));
}

function pathOf(node: FileNode): string {
  return node.parent === node ? '' : `${pathOf(node.parent)}/${node.name}`;
}
