const PASSWORD = 'full-pull-300';

function createLogin(uid, role) {
  return { uid, email: `${uid}@drawbar.test`, password: PASSWORD, role };
}

/** Accounts that exist only in the Auth emulator. The scorekeeper owns every seeded document. */
export const TEST_LOGINS = {
  scorekeeper: createLogin('scorekeeper', 'scorekeeper'),
  secondScorekeeper: createLogin('second-scorekeeper', 'scorekeeper'),
  staff: createLogin('staff', 'staff'),
  noRole: createLogin('no-role', null),
};
