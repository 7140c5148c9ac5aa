export { SignedInLayout as default } from '@/features/shell/SignedInLayout';

// A link to any screen opens it on top of the tabs, so that going back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
