import { rehype } from 'rehype';
import rehypeSanitize from 'rehype-sanitize';

/** Text structure and links only: nothing that runs, loads a resource or takes input. */
const processor = rehype()
  .data('settings', { fragment: true })
  .use(rehypeSanitize, {
    tagNames:
      'h1 h2 h3 h4 p br hr ul ol li blockquote strong b em i u s sub sup a table thead tbody tr th td'.split(
        ' '
      ),
    attributes: { a: [['href', /^(https?:\/\/|mailto:|tel:)/i]], ol: ['start'] },
    protocols: { href: ['http', 'https', 'mailto', 'tel'] },
    strip: ['script', 'style', 'template', 'title', 'noscript', 'iframe', 'object', 'textarea'],
  })
  .freeze();

export function sanitizeHtml(html: string): string {
  return String(processor.processSync(html));
}
