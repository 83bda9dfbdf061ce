import {
  DEMO_COMPANY_NAMES,
  DEMO_LANGUAGES,
  getDemoLeader,
  listDemoEmployees,
  listDemoPoolMembers,
} from './demoPeople.js';

// Maps the key of a demo person to the role that their login shows.
const LOGIN_ROLES = {
  admin: 'admin',
  hr: 'hr',
  interviewer: 'interviewer',
  employee: 'employee',
  waiter: 'shift worker',
  leader: 'leader',
  poolMember: 'pool member',
};

export function listTestLogins() {
  return DEMO_LANGUAGES.flatMap(language =>
    [...listDemoEmployees(language), getDemoLeader(language), ...listDemoPoolMembers(language)]
      .filter(person => person.key in LOGIN_ROLES)
      .map(({ key, name, phone }) => ({
        companyName: DEMO_COMPANY_NAMES[language],
        language,
        role: LOGIN_ROLES[key],
        name,
        phone,
      })),
  );
}

export function printTestLogins(testLogins) {
  if (testLogins.length > 0) {
    console.log('Test logins (each sign-in code is printed here when it is sent):');
    console.table(testLogins, ['companyName', 'role', 'name', 'phone']);
  }
}
