import { startTestServer } from '../../test/support/testServer';

const ARTICLE = { title: 'Travel', category: 'Daily life', bodyHtml: '<p>Pack early.</p>' };

let server, clinic, patient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  clinic = await server.createClinic();
  patient = await server.createPatient(clinic);
});
afterAll(() => server.close());

describe('a new clinic', () => {
  test('has ten model-written drafts that defer to the unit and name their sources', async () => {
    const bodyHtml = expect.stringMatching(/follow your unit.*<h3>Sources<\/h3><ul><li>\w/);
    const draft = { modelWritten: true, publishedAt: null, bodyHtml };
    expect(await clinic.staff.listItems('/articles')).toMatchObject(Array(10).fill(draft));
  });

  test('has drafts that the sanitizer leaves unchanged', async () => {
    for (const draft of await clinic.staff.listItems('/articles')) {
      const saved = await clinic.staff.put(`/articles/${draft.id}`, draft);
      expect(saved.bodyHtml).toBe(draft.bodyHtml);
    }
  });
});

describe('the sanitizer', () => {
  test.each([
    ['<p>Hi</p><script>alert(1)</script>', '<p>Hi</p>'],
    ['<p onclick="alert(1)" style="background:url(//example.org)" id="x">Hi</p>', '<p>Hi</p>'],
    ['Hi<img src="https://example.org/pixel.png" onerror="alert(1)">', 'Hi'],
    ['Hi<iframe src="https://example.org"></iframe><object data="x"></object>', 'Hi'],
    ['<style>@import "https://example.org";</style><link rel="stylesheet" href="x">Hi', 'Hi'],
    ['<meta http-equiv="refresh" content="0;url=https://example.org"><base href="x">Hi', 'Hi'],
    ['<form action="https://example.org"><input name="code">Hi</form>', 'Hi'],
    ['<svg onload="alert(1)"><script>alert(1)</script></svg><!-- note -->Hi', 'Hi'],
    ['<a href=" jAva&#x09;script:alert(1)">Hi</a>', '<a>Hi</a>'],
    ['<a href="data:text/html,x">Hi</a><a href="/console/">Hi</a>', '<a>Hi</a><a>Hi</a>'],
    ['<a href="https://example.org" ping="//x">Hi</a>', '<a href="https://example.org">Hi</a>'],
    ['<p>&lt;script&gt;</p>', '<p>&#x3C;script></p>'],
  ])('turns %s into %s, on creation and on edit', async (bodyHtml, expected) => {
    const created = await clinic.staff.post('/articles', { ...ARTICLE, bodyHtml });
    const edited = await clinic.staff.put(`/articles/${created.id}`, { ...ARTICLE, bodyHtml });
    expect([created.bodyHtml, edited.bodyHtml]).toEqual([expected, expected]);
  });

  test.each(['<script>alert(1)</script>', '<p> </p><p><br></p>'])(
    'refuses %s, which has no text',
    async (bodyHtml) => {
      const error = await clinic.staff.requestError('POST', '/articles', { ...ARTICLE, bodyHtml });
      expect(error.fields).toEqual({ bodyHtml: 'This is required.' });
    }
  );
});

describe('an article', () => {
  let path;
  beforeEach(async () => {
    path = `/articles/${(await clinic.staff.post('/articles', ARTICLE)).id}`;
    await clinic.staff.put(`${path}/published`, { published: true });
  });

  const setBookmark = (bookmarked) => patient.request('PUT', `${path}/bookmark`, { bookmarked });
  const isBookmarked = async (reader) => (await reader.listItems('/articles'))[0].bookmarked;

  test('is listed for the patient once it is published, without the drafts', async () => {
    expect(await patient.listItems('/articles')).toMatchObject([ARTICLE]);
  });

  test('is hidden again when it is unpublished', async () => {
    await clinic.staff.put(`${path}/published`, { published: false });
    expect(await patient.listItems('/articles')).toEqual([]);
  });

  test('is bookmarked for one user only', async () => {
    const relative = await server.createRelative(patient);
    await setBookmark(true);
    expect([await isBookmarked(patient), await isBookmarked(relative)]).toEqual([true, false]);
  });

  test('loses its bookmark on request', async () => {
    for (const bookmarked of [true, true, false]) await setBookmark(bookmarked);
    expect(await isBookmarked(patient)).toBe(false);
  });

  test('can be deleted while it is bookmarked', async () => {
    await setBookmark(true);
    await clinic.staff.delete(path);
    expect(await patient.listItems('/articles')).toEqual([]);
  });

  test("is out of another clinic's reach", async () => {
    const { staff } = await server.createClinic();
    const replies = [
      await staff.request('PUT', path, ARTICLE),
      await staff.request('PUT', `${path}/published`, { published: false }),
      await staff.request('PUT', `${path}/bookmark`, { bookmarked: true }),
      await staff.request('DELETE', path),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});
