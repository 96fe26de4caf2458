import { getPhotoUri, storePhoto } from './photos';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { insertEquipmentWithPhoto, readAllData, relaunch } from '../../test/support/storage';

describe('photos', () => {
  it('stores a downscaled copy in the document directory', async () => {
    const context = await createTestDatabase();

    const fileName = await storePhoto(context.device, 'file:///camera/1.jpg');

    expect((await readAllData(context)).files).toEqual({
      [`document/photos/${fileName}`]: 'file:///camera/1.jpg at 1280 px',
    });
  });

  it('resolves a file name against the current document directory', async () => {
    const { device } = await createTestDatabase();
    device.files.rootUri = 'file:///updated/';

    expect(getPhotoUri(device, 'a.jpg')).toBe('file:///updated/document/photos/a.jpg');
  });

  it('deletes only unreferenced photos at launch', async () => {
    const context = await createTestDatabase();
    const referencedName = await insertEquipmentWithPhoto(context);
    await storePhoto(context.device, 'file:///camera/discarded.jpg');

    await relaunch(context.device);

    expect(await context.device.files.list('document/photos')).toEqual([referencedName]);
  });

  it('keeps every photo, and still launches, when the references cannot be read', async () => {
    const context = await createTestDatabase();
    const fileName = await insertEquipmentWithPhoto(context);
    context.device.faults.failWhen((operation) => operation.includes('photoFileName'));

    await relaunch(context.device);

    expect(await context.device.files.list('document/photos')).toEqual([fileName]);
  });
});
