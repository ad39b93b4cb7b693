import type { Device } from '@/src/types/device.type';
import { element } from './element';
import { describePhoto } from './photos';

function chooseFiles(accept: string, limit: number): Promise<File[]> {
  const input = element('input', {
    type: 'file',
    accept,
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []).slice(0, limit));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

// The video library is large, so it loads when first needed.
export const pickers: Device['pickers'] = {
  async recordVideo(maxSeconds) {
    return (await import('./recorder')).recordVideo(maxSeconds);
  },
  async fromGallery(limit) {
    const chosen = await chooseFiles('image/*,video/*', limit);
    return Promise.all(
      chosen.map(async file =>
        file.type.startsWith('video/')
          ? (await import('./videos')).describeVideo(file)
          : describePhoto(file),
      ),
    );
  },
  async document() {
    const [file] = await chooseFiles('', 1);
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      contentType: file.type || 'application/octet-stream',
    };
  },
};
