// Bundled into the dev app too, so this module imports nothing from Node.

/** The `demo-` prefix makes the Firebase CLI refuse to reach any real project. */
export const PROJECT_ID = 'demo-drawbar';

/** Consecutive ports, so suites whose offsets differ by 10 or more never collide. */
export function getEmulatorPorts(portOffset) {
  return {
    auth: 9000 + portOffset,
    firestore: 9001 + portOffset,
    functions: 9002 + portOffset,
    hub: 9003 + portOffset,
    logging: 9004 + portOffset,
    websocket: 9005 + portOffset,
    eventarc: 9006 + portOffset,
    tasks: 9007 + portOffset,
    preview: 9008 + portOffset,
  };
}
