export const ONBOARDING_STEPS = ['details', 'invitation', 'contract', 'arrival'];
