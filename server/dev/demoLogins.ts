// The browser preview imports this file, so it has no imports of its own.
const password = 'sorrel-demo';

export const DEMO_OWNER = { displayName: 'Mia', email: 'mia@example.com', password };
export const DEMO_MEMBER = { displayName: 'Jon', email: 'jon@example.com', password };
export const DEMO_LOGINS = [DEMO_OWNER, DEMO_MEMBER];
