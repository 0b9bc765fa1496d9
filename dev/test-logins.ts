/** These accounts exist only in the Auth emulator. */
export const TEST_LOGINS = {
  investigator: {
    uid: 'dev-investigator',
    email: 'investigator@spirolume.example',
    password: 'spirolume-dev',
  },
  empty: { uid: 'dev-nurse', email: 'nurse@spirolume.example', password: 'spirolume-dev' },
};
