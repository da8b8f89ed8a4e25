import StarterKit from '@tiptap/starter-kit';

/** The link targets that the server's sanitizer keeps. */
export const LINK_TARGET_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;

/** The editor and the preview parse HTML into this schema, which drops everything outside it. */
export const EDITOR_EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    trailingNode: false,
    heading: { levels: [1, 2, 3, 4] },
    link: {
      openOnClick: false,
      autolink: false,
      isAllowedUri: (url) => LINK_TARGET_PATTERN.test(url),
    },
  }),
];
