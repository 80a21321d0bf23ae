import { initializeApp } from 'firebase-admin/app';

// Named, so that a script or test can import these modules and still create its own default app.
export const adminApp = initializeApp(undefined, 'drawbar-functions');
