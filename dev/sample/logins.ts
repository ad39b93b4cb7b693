export const PASSWORD = 'front-page';
export const PUBLISHER = 'The Harbour Courier';
export const EMPTY_PUBLISHER = 'Fenland Radio';

export interface Login {
  role: string;
  name: string;
  email: string;
}

/** The terminal and the dev page list these. */
export const LOGINS = {
  owner: { role: 'Owner', name: 'Maya Okafor', email: 'owner@courier.test' },
  editor: {
    role: 'Editor',
    name: 'Tom Lindqvist',
    email: 'editor@courier.test',
  },
  moderator: {
    role: 'Moderator',
    name: 'Priya Raman',
    email: 'moderator@courier.test',
  },
  staff: {
    role: 'Support',
    name: 'Noor Haddad',
    email: 'support@pressrow.test',
  },
} satisfies Record<string, Login>;
