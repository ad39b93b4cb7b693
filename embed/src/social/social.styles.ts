export const socialStyles = /* css */ `
  .social {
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
  .social figcaption p {
    display: grid;
    flex: 1 100px;
    justify-items: start;
    line-height: 1.25;
  }
  .social figcaption img {
    width: 36px;
    height: 36px;
    border-radius: 50%;
    object-fit: cover;
  }
  .social figcaption a,
  .social button {
    min-width: 44px;
    padding: 12px 0;
    border: 0;
    background: none;
    color: var(--accent);
    font: 700 14px/20px system-ui, sans-serif;
    text-decoration: none;
    cursor: pointer;
  }
  .social figcaption a::after {
    content: '↗︎' / '';
    margin-left: 4px;
  }
  .social p + a {
    text-align: right;
  }
  .social footer a {
    padding: 12px 0;
    color: inherit;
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
