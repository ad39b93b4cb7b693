export const sportsStyles = /* css */ `
  .incident {
    display: flex;
    align-items: center;
    gap: 12px;
    font-weight: 700;
  }
  .incident b {
    color: var(--accent);
    white-space: nowrap;
  }
  .headshot {
    display: block;
    flex: none;
    width: 44px;
    height: 44px;
    border-radius: 50%;
    background: var(--tint);
    line-height: 44px;
    text-align: center;
  }
  .withdrawn ~ .body {
    text-decoration: line-through;
  }
`;
