body {
  margin: 0;
  background: #fff;
  color: #1a1a1a;
  font:
    17px/1.5 Georgia,
    'Times New Roman',
    serif;
}
header,
nav,
main,
footer {
  box-sizing: border-box;
  width: min(1080px, 100% - 32px);
  margin-inline: auto;
}
h1 {
  margin: 0;
  padding: 16px 0 10px;
  border-bottom: 3px double;
  font-size: clamp(26px, 5vw, 40px);
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-align: center;
}
nav {
  display: flex;
  overflow-x: auto;
  border-bottom: 1px solid #d9d9d9;
  scrollbar-width: thin;
  a {
    flex: 1 0 130px;
    padding: 10px 12px;
    color: inherit;
    font-size: 14px;
    line-height: 1.25;
    text-decoration: none;
  }
  a + a {
    border-left: 1px solid #d9d9d9;
  }
  a:hover,
  [aria-current='true'] {
    background: #f6f4ef;
  }
  b {
    color: #595959;
    font:
      700 10px/2 system-ui,
      sans-serif;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .live {
    color: #b80d49;
  }
  span {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}
main {
  min-height: 100vh;
  padding-block: 20px;
}
footer {
  padding-block: 20px;
  border-top: 1px solid #d9d9d9;
  color: #595959;
  font-size: 14px;
  text-align: center;
}
