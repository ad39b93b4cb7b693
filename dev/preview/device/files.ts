import type { DeviceFiles } from '@/src/types/device.type';
import { readBlob } from './blobs';
import { openDisk } from './disk';
import { element } from './element';
import { putPiece } from './upload';

const folder = openDisk<Blob>('files');
const addresses = new Map<string, string>();

async function kept(name: string): Promise<Blob> {
  const file = await folder.get(name);
  if (!file) throw new Error(`No file is kept as ${name}`);
  return file;
}

export const files: DeviceFiles = {
  async keep(uri, name) {
    const file = await readBlob(uri);
    await folder.set(name, file);
    addresses.delete(name);
    return file.size;
  },
  async uriOf(name) {
    const uri = addresses.get(name) ?? URL.createObjectURL(await kept(name));
    addresses.set(name, uri);
    return uri;
  },
  async remove(name) {
    await folder.remove(name);
    const uri = addresses.get(name);
    if (uri) URL.revokeObjectURL(uri);
    addresses.delete(name);
  },
  async uploadPiece(piece) {
    return putPiece(await kept(piece.name), piece);
  },
  async saveAs({ name, contentType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: contentType }));
    element('a', { href, download: name }).click();
    return true;
  },
};
