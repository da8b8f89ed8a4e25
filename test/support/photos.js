import sharp from 'sharp';

/** Returns a sharp pipeline of a plain image. */
export function createImage({ width = 40, height = 20, background = 'white' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } });
}

export function buildUploadForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'report.jpg');
  return form;
}

/** Uploads `image`, a sharp pipeline with an output format, and returns the file id. */
export async function uploadPhoto(caller, image = createImage().jpeg()) {
  return (await caller.post('/files', buildUploadForm(await image.toBuffer()))).id;
}
