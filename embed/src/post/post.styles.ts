export const postStyles = /* css */ `
  .post {
    position: relative;
    margin-left: 5px;
    padding: 14px 0 0 16px;
    border-top: 1px solid var(--line);
    border-left: 1px solid var(--line);
    outline: 0;
    scroll-margin-top: var(--pressrow-top, 72px);
  }
  time b {
    color: var(--accent);
    font-size: 14px;
  }
  .day {
    margin-left: 6px;
  }
  .story {
    display: grid;
    gap: 8px;
    grid-template-columns: 100%;
    padding-top: 6px;
  }
  .story::before {
    top: 19px;
    left: -6px;
  }
  :not(.key) > .story::before {
    background: var(--paper);
  }
  .boxed,
  .linked {
    padding-right: 16px;
    background: var(--tint);
  }
  .boxed {
    margin: 0 0 16px;
    border: 0;
    border-top: 3px solid var(--accent);
  }
  .boxed .story::before {
    content: none;
  }
  .headline {
    font: 700 clamp(21px, 3.6cqw, 25px) / 1.2 var(--serif);
  }
  .byline {
    color: var(--muted);
    font-size: 14px;
    font-weight: 700;
  }
  blockquote {
    padding-left: 16px;
    border-left: 3px solid var(--accent);
  }
  blockquote .body {
    margin-bottom: 6px;
    font: italic 21px/1.35 var(--serif);
  }
  .speaker {
    color: var(--accent);
    font-size: 14px;
    font-weight: 700;
  }
  .correction {
    padding: 10px 12px;
    border: 1px solid var(--line);
    font-size: 14px;
  }
  .media {
    display: grid;
    gap: 8px;
    grid-template-columns: 1fr 1fr;
  }
  .whole {
    grid-column: span 2;
  }
  .media img,
  .media video {
    display: block;
    width: 100%;
    height: auto;
    max-height: 560px;
    background: var(--tint);
    object-fit: cover;
  }
  .media .whole * {
    object-fit: contain;
  }
  figcaption {
    padding-top: 4px;
  }
  .credit {
    font-size: 12px;
    font-style: italic;
  }
  .history,
  .foot {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
  }
  .foot {
    margin-top: -6px;
  }
  .share {
    margin-left: auto;
    padding: 0 0 0 12px;
    font-weight: 700;
    line-height: 44px;
    text-decoration: none;
  }
  @container (min-width: 520px) {
    .post {
      display: grid;
      grid-template-columns: 104px minmax(0, 1fr);
      margin-left: 0;
      padding-top: 0;
      padding-left: 0;
      border-left: 0;
    }
    .rail {
      padding: 18px 16px 0 0;
      text-align: right;
    }
    .rail time > * {
      display: block;
      margin: 0;
    }
    .story {
      position: relative;
      padding: 18px 0 0 24px;
      border-left: 1px solid var(--line);
      font-size: 17px;
    }
    .story::before {
      top: 23px;
    }
  }
  @media (prefers-reduced-motion: no-preference) {
    .fresh {
      animation: fresh 4s;
    }
  }
  @keyframes fresh {
    0% {
      background: var(--tint);
    }
  }
`;
