import { createPhoto } from '../helpers/media';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  flipSwitches,
  getButton,
  getField,
  openConsole,
  pickFiles,
  restartApp,
  test,
} from './fixtures';

async function createPhotoFiles(count: number) {
  const buffer = await createPhoto({ width: 600, height: 400 });
  return Array.from({ length: count }, (_, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
}

test.beforeEach(({ liveConsole: { app } }) =>
  clickButton(app, 'Photos and more'),
);

test('acceptance 5: photo post', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  await clickButton(app, 'Camera');
  await clickButton(app, 'Take photo');
  await clickButton(app, 'Edit attachment 1');
  await getField(app, 'Caption').fill('The count begins');
  await getField(app, 'Alt text').fill('A sports hall');
  await clickSheetButton(app, 'Done');
  await clickButton(app, 'Publish');
  const reader = await openReader(event);
  const image = reader.getByRole('img', { name: 'A sports hall' });
  await expect(image).toHaveAttribute('width', '2048');
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
  await expect(reader.getByRole('figure')).toContainText('The count begins');
  await expect(getButton(app, 'A sports hall')).toBeVisible();
});

test('acceptance 6: camera denied', async ({ liveConsole: { app } }) => {
  await flipSwitches(app, { cameraDenied: true });
  await clickButton(app, 'Camera');
  await expect(
    app.getByText('Pressrow isn’t allowed to use the camera'),
  ).toBeVisible();
  await expect(getButton(app, 'Open Settings')).toBeVisible();
  await expectAccessible(app);
  await pickFiles(
    app,
    () => clickButton(app, 'Gallery'),
    await createPhotoFiles(1),
  );
  await expect(getButton(app, 'Edit attachment 1')).toBeVisible();
});

test('a denied microphone links to the system settings', async ({
  liveConsole: { app },
}) => {
  await flipSwitches(app, { microphoneDenied: true });
  await clickButton(app, 'Video');
  await expect(app.getByText('Video needs the microphone')).toBeVisible();
  await clickButton(app, 'Open Settings');
  await expect(
    app.getByRole('dialog', { name: 'System settings' }),
  ).toBeVisible();
});

test('a recorded video is playable for readers', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  await clickButton(app, 'Video');
  await expect(app.getByRole('dialog')).toContainText(/[1-9] s of/);
  await clickButton(app, 'Use video');
  await clickButton(app, 'Publish');
  const video = (await openReader(event)).locator('video');
  await expect
    .poll(
      () => video.evaluate((element: HTMLVideoElement) => element.videoHeight),
      { timeout: 40_000 },
    )
    .toBe(720);
});

test('attachments survive a restart', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  await pickFiles(
    app,
    () => clickButton(app, 'Gallery'),
    await createPhotoFiles(2),
  );
  await expect(getButton(app, 'Edit attachment 2')).toBeVisible();
  await clickButton(app, 'Back');
  await restartApp(app);
  await openConsole(app, event);
  await clickButton(app, 'Publish');
  await expect((await openReader(event)).getByRole('figure')).toHaveCount(2);
});

test('an eleventh attachment is refused', async ({ liveConsole: { app } }) => {
  await pickFiles(
    app,
    () => clickButton(app, 'Gallery'),
    await createPhotoFiles(10),
  );
  await expect(getButton(app, 'Edit attachment 10')).toBeAttached();
  await clickButton(app, 'Camera');
  await expect(
    app.getByText('A post can have up to 10 photos and videos.'),
  ).toBeVisible();
});

test('the full-screen viewer steps through the photos', async ({
  liveConsole: { app },
}) => {
  await pickFiles(
    app,
    () => clickButton(app, 'Gallery'),
    await createPhotoFiles(2),
  );
  await clickButton(app, 'Publish');
  await getButton(app, 'Photo').first().click();
  await clickButton(app, 'Next');
  await expect(app.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});
