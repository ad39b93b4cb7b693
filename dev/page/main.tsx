/** @jsxImportSource preact */
import '../preview/fonts.css';
import './page.css';
import { render } from 'preact';
import { DevPage } from './dev-page';

render(<DevPage />, document.body);
