import sharp from 'sharp';
import { buildLab } from '../../test/support/inputs';
import { buildUploadForm, createImage, uploadPhoto } from '../../test/support/photos';
import { editRecord } from '../../test/support/records';
import { startTestServer } from '../../test/support/testServer';

const TEN_MEGABYTES = 10 * 1024 * 1024;

let server, clinic, patient, otherPatient;

beforeAll(async () => {
  server = await startTestServer();
  clinic = await server.createClinic();
  patient = await server.createPatient(clinic);
  otherPatient = await server.createPatient(clinic);
});
afterAll(() => server.close());

const sendUpload = (content) => patient.requestError('POST', '/files', buildUploadForm(content));

async function getStoredMetadata(image) {
  return sharp(await patient.get(`/files/${await uploadPhoto(patient, image)}`)).metadata();
}

describe('an uploaded photo', () => {
  test.each(['jpeg', 'png', 'webp'])('in %s is stored as a JPEG', async (format) => {
    const metadata = await getStoredMetadata(createImage().toFormat(format));
    expect(metadata).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
  });

  test('is turned upright', async () => {
    const metadata = await getStoredMetadata(createImage().jpeg().withMetadata({ orientation: 6 }));
    expect([metadata.width, metadata.height, metadata.orientation]).toEqual([20, 40, undefined]);
  });

  test('loses its location data', async () => {
    const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
    const image = createImage().jpeg().withExif({ IFD3: location });
    expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();
    expect((await getStoredMetadata(image)).exif).toBeUndefined();
  });

  test('is stored once when it is sent again', async () => {
    expect(await uploadPhoto(patient)).toBe(await uploadPhoto(patient));
  });

  test('is not shared with another patient who uploads the same bytes', async () => {
    expect(await uploadPhoto(patient)).not.toBe(await uploadPhoto(otherPatient));
  });

  test('is served to the patient, family and own clinic only', async () => {
    const path = `/files/${await uploadPhoto(patient)}`;
    const allowed = [patient, await server.createRelative(patient), clinic.staff];
    const refused = [otherPatient, (await server.createClinic()).staff, server.anonymous];
    const requests = [...allowed, ...refused].map((caller) => caller.request('GET', path));
    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    expect(statuses).toEqual([200, 200, 200, 404, 404, 401]);
  });

  test('is never cached', async () => {
    const { headers } = await patient.request('GET', `/files/${await uploadPhoto(patient)}`);
    expect(headers.get('cache-control')).toBe('no-store');
  });
});

describe('an upload', () => {
  test.each([
    ['a GIF', () => createImage().gif().toBuffer()],
    ['a TIFF', () => createImage().tiff().toBuffer()],
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a PDF', () => '%PDF-1.7'],
    ['an empty file', () => ''],
    ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 200)],
  ])('of %s is refused, whatever its declared type', async (_name, createContent) => {
    expect(await sendUpload(await createContent())).toMatchObject({
      status: 422,
      fields: { file: 'Use a JPEG, PNG or WebP photo.' },
    });
  });

  test.each([
    [TEN_MEGABYTES, 201],
    [TEN_MEGABYTES + 1, 413],
  ])('of %d bytes answers %d', async (byteCount, status) => {
    const paddedJpeg = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
    expect((await sendUpload(paddedJpeg)).status).toBe(status);
  });

  test.each([
    [5000, 201],
    [5001, 413],
  ])('of 10000 by %d pixels answers %d', async (height, status) => {
    const jpeg = await createImage({ width: 10_000, height }).jpeg().toBuffer();
    expect((await sendUpload(jpeg)).status).toBe(status);
  });

  test('without a file is refused', async () => {
    const { fields } = await patient.requestError('POST', '/files', {});
    expect(fields).toEqual({ file: 'This is required.' });
  });
});

describe('a lab photo', () => {
  let photoFileId;
  beforeAll(async () => {
    photoFileId = await uploadPhoto(patient);
  });

  test('can follow its lab values without changing their version', async () => {
    const lab = await patient.post('/labs', buildLab({ value: 6.5 }));
    await patient.post('/lab-photos', { labIds: [lab.id], photoFileId });
    expect(await patient.get(`/labs/${lab.id}`)).toEqual({ ...lab, photoFileId });
  });

  test('is kept by an edit that omits it', async () => {
    const lab = await patient.post('/labs', buildLab({ photoFileId }));
    const edited = await editRecord(patient, 'labs', lab, { value: 5, photoFileId: undefined });
    expect(edited.photoFileId).toBe(photoFileId);
  });

  test('is removed by an edit that sets it to null', async () => {
    const lab = await patient.post('/labs', buildLab({ photoFileId }));
    expect((await editRecord(patient, 'labs', lab, { photoFileId: null })).photoFileId).toBeNull();
  });

  test("cannot be another patient's file", async () => {
    const lab = await otherPatient.post('/labs', buildLab());
    const errors = [
      await otherPatient.requestError('POST', '/labs', buildLab({ photoFileId })),
      await otherPatient.requestError('POST', '/lab-photos', { labIds: [lab.id], photoFileId }),
    ];
    const expected = { fields: { photoFileId: 'This photo was not found.' } };
    expect(errors).toMatchObject([expected, expected]);
  });

  test("cannot be attached to another patient's lab", async () => {
    const lab = await otherPatient.post('/labs', buildLab());
    const reply = await patient.request('POST', '/lab-photos', { labIds: [lab.id], photoFileId });
    expect(reply.status).toBe(404);
  });
});
