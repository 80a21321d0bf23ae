export * from './actions.js';
export * from './app.js';
export * from './locators.js';
export * from './preview.js';
export * from './proxy.js';
