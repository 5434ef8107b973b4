import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { download } from '@/src/services/http';
import { cacheFolder } from './large-store';
import { LAB_FILES_FOLDER, VerifiedFiles } from './verified-files';

export const labFolder = cacheFolder(LAB_FILES_FOLDER);

export const labFiles = new VerifiedFiles({
  folder: labFolder,
  sha256: async (bytes) =>
    bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
  download,
});
