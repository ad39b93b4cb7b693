export const socialStyles = /* css */ `
  .social {
    position: relative;
    display: grid;
    gap: 6px;
    grid-template-columns: 100%;
    max-width: 550px;
    padding: 8px 14px 4px;
    border: 1px solid var(--line);
    border-radius: 10px;
  }
  .social figcaption,
  .social footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 10px;
    align-items: center;
    margin: 0;
    padding: 0;
  }
  .social footer {
    justify-content: start;
    column-gap: 14px;
  }
  .social-author {
    display: flex;
    flex: 1 100px;
    gap: 10px;
    align-items: center;
    max-width: max-content;
    min-height: 44px;
    color: inherit;
    text-decoration: none;
  }
  .social:has(> .typed:dir(rtl)) .social-author {
    max-width: none;
    direction: rtl;
  }
  .social-author p {
    display: grid;
    justify-items: start;
    font-size: 15px;
    line-height: 1.25;
  }
  .social-author img {
    flex: none;
    width: 36px;
    height: 36px;
    border-radius: 50%;
    object-fit: cover;
  }
  .social-source,
  .social button {
    min-width: 44px;
    margin-left: auto;
    padding: 12px 0;
    border: 0;
    background: none;
    color: var(--accent);
    font: 700 14px/20px system-ui, sans-serif;
    text-align: right;
    text-decoration: none;
    cursor: pointer;
  }
  .social:not(.twitter) .social-source::after {
    content: '↗︎' / '';
    margin-left: 4px;
  }
  .social.twitter .social-source {
    color: inherit;
  }
  .social-source svg {
    width: 20px;
    height: 20px;
    fill: currentcolor;
    vertical-align: top;
  }
  /* X requires the card's white space to link to the post on a touch screen. */
  @media (pointer: coarse) {
    .social {
      isolation: isolate;
    }
    .social-permalink::after {
      content: '';
      position: absolute;
      inset: 0;
    }
    .social :is(.typed, button, iframe, a:not(.social-permalink)) {
      z-index: 1;
    }
  }
  .social footer a {
    padding: 12px 0;
    color: inherit;
  }
  .social footer a:not(.social-permalink, :hover) {
    text-decoration: none;
  }
  .social > img,
  .social.youtube iframe {
    width: 100%;
    height: auto;
    aspect-ratio: 16 / 9;
    border-radius: 6px;
    background: var(--tint);
    object-fit: contain;
  }
  .social iframe {
    width: 100%;
    height: 560px;
    border: 0;
    background: #fff;
  }
`;
