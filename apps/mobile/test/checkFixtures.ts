export const LICENCE_CHECK = { type: 'licence', message: 'We sell this to clinics only.' };
export const ID_CHECK = {
  type: 'id_link',
  message: 'Please verify your identity.',
  providerUrl: 'https://verify.example.com/start',
};
