export const liveblogStyles = /* css */ `
  .masthead {
    display: grid;
    gap: 10px;
    padding: clamp(16px, 3cqw, 32px) 16px;
    background: var(--theme);
    color: var(--on-theme);
    font-size: 14px;
  }
  .hosted .masthead {
    border-image: conic-gradient(var(--theme) 0 0) fill 0 / / 0 100vw;
  }
  .title {
    font: 700 clamp(24px, 4.4cqw, 42px) / 1.15 var(--serif);
    text-wrap: balance;
  }
  .kicker,
  .moments time {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .status {
    display: inline-block;
    margin-right: 10px;
    padding: 2px 8px;
    background: var(--on-theme);
    color: var(--theme);
  }
  .live::before {
    content: '';
    display: inline-block;
    margin-right: 6px;
    border: 4px solid;
    border-radius: 50%;
  }
  .coverage,
  .posts {
    container-type: inline-size;
    flex: 1;
  }
  .columns {
    padding: 16px;
  }
  .posts {
    max-width: 780px;
    margin: 0 auto;
  }
  .moments ol {
    display: flex;
    margin-bottom: 12px;
    padding: 12px 4px 4px;
    overflow: auto;
    list-style: none;
    scrollbar-width: thin;
  }
  .moments a {
    display: block;
    position: relative;
    width: 230px;
    padding: 10px 16px 0 0;
    border-top: 1px solid var(--line);
    color: var(--ink);
    text-decoration: none;
  }
  .moments a::before,
  .story::before {
    content: '';
    position: absolute;
    top: -6px;
    left: 0;
    padding: 3.5px;
    border: 2px solid var(--accent);
    border-radius: 50%;
    background: var(--accent);
  }
  .moments a:hover {
    color: var(--accent);
  }
  .gist {
    display: -webkit-box;
    overflow: hidden;
    font: 700 16px/1.3 var(--serif);
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }
  .alerts {
    position: sticky;
    top: var(--pressrow-top, 72px);
    z-index: 1;
    height: 0;
    text-align: center;
  }
  .hosted {
    --pressrow-top: 16px;
  }
  .alerts .button {
    box-shadow: 0 3px 12px #0005;
  }
  @container (min-width: 880px) {
    .columns {
      display: flex;
      align-items: start;
      gap: 32px;
      padding-top: 28px;
    }
    .moments {
      position: sticky;
      top: var(--pressrow-top, 72px);
    }
    .moments ol {
      display: block;
      max-height: 80vh;
      padding-left: 6px;
    }
    .moments a {
      padding: 0 0 16px 16px;
      border-top: 0;
      border-left: 1px solid var(--line);
    }
    .moments a::before {
      top: 4px;
      left: -6px;
    }
  }
`;
