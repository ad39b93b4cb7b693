import { compile } from 'html-to-text';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

/** Drops markup, images, scripts and link targets, and decodes entities. */
export const convertHtmlToText = compile({
  wordwrap: false,
  // Conversion is recursive, so deeper markup could overflow the stack.
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...[...HEADING_TAGS, 'blockquote', 'hr'].map(selector => ({
      selector,
      format: 'block',
    })),
  ],
});
