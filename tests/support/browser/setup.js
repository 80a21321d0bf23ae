import { closeBrowser, closePages } from './app.js';

afterEach(closePages);
afterAll(closeBrowser);
