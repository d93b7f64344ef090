export const DEMO_ADMIN_USERNAME = 'anna';

export const demoLogins = [
  { username: 'marta', name: 'Marta Kowalska', description: 'Worker' },
  { username: 'sanne', name: 'Sanne de Wit', description: 'Supervisor' },
  { username: 'tom', name: 'Tom Visser', description: 'Sales' },
  { username: DEMO_ADMIN_USERNAME, name: 'Anna Brouwer', description: 'Admin' },
  { username: 'daria', name: 'Daria Melnyk', description: 'New starter' },
  { username: 'pieter', name: 'Pieter Bakker', description: 'Works for two nurseries' },
  { username: 'jonas', name: 'Jonas Peeters', description: 'Not linked to a nursery' },
  { username: 'eva', name: 'Eva Smit', description: 'Admin of an empty nursery' },
];
